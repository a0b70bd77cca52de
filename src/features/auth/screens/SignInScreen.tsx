import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/shared/createStore';
import { useSession } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { Button, Notice } from '@/shared/ui';
import { AuthLayout } from '../components/AuthLayout';
import { FooterLink } from '../components/FooterLink';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const hasExpired = useStore(session.state)?.hasExpired;

  return (
    <AuthLayout
      isFirstScreen
      title="Plomada"
      message={t('auth.signIn.tagline')}
      footer={
        <FooterLink
          question={t('auth.signIn.newHere')}
          label={t('auth.signIn.register')}
          onPress={() => navigation.navigate('Register')}
        />
      }
    >
      {hasExpired && <Notice message={t('auth.signIn.expired')} />}
      <SignInForm onSignedIn={session.startSession} />
      <Button
        variant="secondary"
        icon={Ticket}
        label={t('auth.signIn.haveCode')}
        onPress={() => navigation.navigate('InviteCode')}
      />
    </AuthLayout>
  );
}
