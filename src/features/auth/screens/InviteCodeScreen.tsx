import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  FormTextField,
  SubmitButton,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useSession } from '@/shared/infrastructure/session';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { AuthLayout } from '../components/AuthLayout';

const inviteSchema = z.object({ inviteCode: createRequiredTextSchema(32) });

/** A signed-in client joins the project at once; anyone else goes on to create an account. */
export function InviteCodeScreen({ route }: ScreenProps<'InviteCode'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const session = useSession();

  const controller = useZodForm(
    inviteSchema,
    { inviteCode: route.params?.code ?? '' },
    async body => {
      if (session.state.getValue()?.user) {
        const { projectId } = await api.post('/invites/redeem', { body });
        await invalidateTopics(queryClient, ['projects']);
        navigation.replace('ProjectDetail', { projectId });
      } else {
        const project = await api.post('/invites/check', { body });
        navigation.navigate('Register', {
          invite: { ...project, code: body.inviteCode },
        });
      }
    },
  );

  return (
    <AuthLayout
      title={t('auth.invite.title')}
      message={t('auth.invite.message')}
    >
      <FormTextField
        form={controller.form}
        name="inviteCode"
        label={t('auth.invite.code')}
        placeholder="K7M2 9XQ4"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={controller.submit}
        style={{ fontSize: 22, letterSpacing: 3, textAlign: 'center' }}
      />
      <SubmitButton
        controller={controller}
        submitLabel={t('common.continue')}
        needsConnection
      />
    </AuthLayout>
  );
}
