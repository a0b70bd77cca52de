import { useTranslation } from 'react-i18next';
import { useSession } from '@/shared/infrastructure/session';
import type { ScreenProps } from '@/shared/navigation';
import { AuthLayout } from '../components/AuthLayout';
import { SignInForm } from '../components/SignInForm';

/** For an invited client who already has an account. The code is kept for after the sign-in. */
export function InvitedSignInScreen({ route }: ScreenProps<'InvitedSignIn'>) {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const { code, companyName, projectName } = route.params.invite;
  return (
    <AuthLayout
      title={t('auth.signIn.submit')}
      message={t('auth.invite.invitation', { companyName, projectName })}
    >
      <SignInForm
        onSignedIn={session =>
          startSession(
            session,
            session.user.role === 'client'
              ? { name: 'InviteCode', params: { code } }
              : undefined,
          )
        }
      />
    </AuthLayout>
  );
}
