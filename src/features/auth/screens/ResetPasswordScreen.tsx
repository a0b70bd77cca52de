import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  FormPasswordField,
  FormTextField,
  newPasswordSchema,
  SubmitButton,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useSession } from '@/shared/infrastructure/session';
import type { ScreenProps } from '@/shared/navigation';
import { Button, showToast } from '@/shared/ui';
import { AuthLayout } from '../components/AuthLayout';

const resetSchema = z.object({
  code: createRequiredTextSchema(12),
  password: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const { email } = route.params;
  const controller = useZodForm(
    resetSchema,
    { code: '', password: '' },
    async values => {
      const body = { ...values, email };
      await startSession(await api.post('/auth/reset-password', { body }));
    },
  );
  const { form } = controller;
  const resend = useMutation({
    mutationFn: () => api.post('/auth/reset-code', { body: { email } }),
    onSuccess: () => showToast(t('auth.reset.resent')),
  });

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      message={t('auth.reset.message', { email })}
    >
      <FormTextField
        form={form}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        nextField="password"
      />
      <FormPasswordField
        form={form}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={controller.submit}
      />
      <SubmitButton
        controller={controller}
        submitLabel={t('auth.reset.submit')}
        needsConnection
      />
      <Button
        variant="link"
        label={t('auth.reset.resend')}
        needsConnection
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </AuthLayout>
  );
}
