import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  emailSchema,
  FormEmailField,
  FormPasswordField,
  FormSheet,
  passwordSchema,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useCurrentUser, useSession } from '@/shared/infrastructure/session';

const emailChangeSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

type Props = { onChanged: () => void; onClose: () => void };

export function EmailSheet({ onChanged, onClose }: Props) {
  const { t } = useTranslation();
  const { updateUser } = useSession();
  const { email } = useCurrentUser();
  const controller = useZodForm(
    emailChangeSchema,
    { email: '', password: '' },
    async body => {
      await updateUser(await api.put('/account/email', { body }));
      onChanged();
    },
  );
  const { form } = controller;

  return (
    <FormSheet
      controller={controller}
      title={t('account.email.change')}
      subtitle={t('account.email.current', { email })}
      submitLabel={t('account.email.submit')}
      needsConnection
      onClose={onClose}
    >
      <FormEmailField
        form={form}
        name="email"
        label={t('account.email.new')}
        hint={t('account.email.hint')}
        nextField="password"
      />
      <FormPasswordField
        form={form}
        name="password"
        label={t('account.password.current')}
        autoComplete="current-password"
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
