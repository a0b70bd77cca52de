import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatPhone } from '@/shared/domain/phone';
import {
  allowEmpty,
  createRequiredTextSchema,
  FormPhoneField,
  FormSheet,
  FormTextField,
  phoneSchema,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useCurrentUser, useSession } from '@/shared/infrastructure/session';
import { showToast } from '@/shared/ui';

const profileSchema = z.object({
  name: createRequiredTextSchema(),
  phone: allowEmpty(phoneSchema),
});

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { updateUser } = useSession();
  const { name, phone } = useCurrentUser();
  const controller = useZodForm(
    profileSchema,
    { name, phone: formatPhone(phone ?? '') },
    async body => {
      await updateUser(await api.put('/account/profile', { body }));
      showToast(t('account.profile.saved'));
      onClose();
    },
  );
  const { form } = controller;

  return (
    <FormSheet
      controller={controller}
      title={t('account.profile.title')}
      submitLabel={t('common.save')}
      needsConnection
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextField="phone"
      />
      <FormPhoneField
        form={form}
        name="phone"
        label={t('account.profile.phone')}
        isOptional
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
