import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FormPasswordField,
  FormSheet,
  newPasswordSchema,
  passwordSchema,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useSession } from '@/shared/infrastructure/session';
import { showToast } from '@/shared/ui';

const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const controller = useZodForm(
    passwordChangeSchema,
    { password: '', newPassword: '' },
    async body => {
      await startSession(await api.put('/account/password', { body }));
      showToast(t('account.password.changed'));
      onClose();
    },
  );
  const { form } = controller;

  return (
    <FormSheet
      controller={controller}
      title={t('account.password.change')}
      subtitle={t('account.password.signsOut')}
      submitLabel={t('account.password.submit')}
      needsConnection
      onClose={onClose}
    >
      <FormPasswordField
        form={form}
        name="password"
        label={t('account.password.current')}
        autoComplete="current-password"
        nextField="newPassword"
      />
      <FormPasswordField
        form={form}
        name="newPassword"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
