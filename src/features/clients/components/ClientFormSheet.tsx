import { useTranslation } from 'react-i18next';
import {
  FormEmailField,
  FormPhoneField,
  FormSheet,
  FormTextField,
} from '@/shared/forms';
import type { Client } from '../api';
import { useClientForm } from '../hooks/useClientForm';

type Props = {
  client?: Client;
  onSaved: (client: Client) => void;
  onClose: () => void;
};

export function ClientFormSheet({ client, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const controller = useClientForm(client, onSaved);
  const { form } = controller;
  return (
    <FormSheet
      controller={controller}
      title={t(client ? 'clients.edit' : 'clients.new')}
      submitLabel={t('clients.form.save')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('clients.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        nextField="phone"
      />
      <FormPhoneField
        form={form}
        name="phone"
        label={t('clients.form.phone')}
        hint={t('clients.form.phoneHint')}
        autoComplete="off"
        nextField="email"
      />
      <FormEmailField
        form={form}
        name="email"
        label={t('clients.form.email')}
        isOptional
        autoComplete="off"
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
