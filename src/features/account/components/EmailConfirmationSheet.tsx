import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  FormSheet,
  FormTextField,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useCurrentUser, useSession } from '@/shared/infrastructure/session';
import { Button, showToast } from '@/shared/ui';

const confirmationSchema = z.object({ code: createRequiredTextSchema(12) });

type Props = { onChangeEmail: () => void; onClose: () => void };

export function EmailConfirmationSheet({ onChangeEmail, onClose }: Props) {
  const { t } = useTranslation();
  const { updateUser } = useSession();
  const { email } = useCurrentUser();
  const controller = useZodForm(
    confirmationSchema,
    { code: '' },
    async body => {
      await updateUser(await api.post('/auth/confirm-email', { body }));
      showToast(t('account.confirmation.confirmed'));
      onClose();
    },
  );
  const resend = useMutation({
    mutationFn: () => api.post('/auth/confirmation-code'),
    onSuccess: () => showToast(t('auth.reset.resent')),
  });

  return (
    <FormSheet
      controller={controller}
      title={t('account.confirmation.title')}
      subtitle={t('account.confirmation.sentTo', { email })}
      submitLabel={t('account.confirmation.submit')}
      needsConnection
      onClose={onClose}
    >
      <View>
        <FormTextField
          form={controller.form}
          name="code"
          label={t('auth.reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={controller.submit}
        />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Button
            variant="link"
            label={t('auth.reset.resend')}
            needsConnection
            isLoading={resend.isPending}
            onPress={resend.mutate}
          />
          <Button
            variant="link"
            label={t('account.confirmation.wrongAddress')}
            onPress={onChangeEmail}
          />
        </View>
      </View>
    </FormSheet>
  );
}
