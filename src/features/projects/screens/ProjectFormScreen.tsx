import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientPickerSheet, useClients } from '@/features/clients';
import { FormDateField, FormScreen, FormTextField } from '@/shared/forms';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { PickerField, showToast } from '@/shared/ui';
import { useProjectForm } from '../hooks/useProjectForm';
import { useProjects } from '../hooks/useProjects';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isPickingClient, setIsPickingClient] = useState(false);
  const { projectId, clientId } = route.params ?? {};
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const client = useClients().data?.find(({ id }) => id === clientId);

  const { controller, selectClient } = useProjectForm({
    project,
    client,
    onSaved({ id }) {
      if (project) {
        navigation.goBack();
        showToast(t('projects.saved'));
      } else {
        navigation.replace('ProjectDetail', { projectId: id });
      }
    },
  });
  const { form } = controller;
  const clientName = useWatch({ control: form.control, name: 'clientName' });
  const canChangeClient =
    !project || (project.status === 'draft' && project.memberCount === 0);

  return (
    <FormScreen
      controller={controller}
      title={t(project ? 'projects.edit' : 'projects.new')}
      submitLabel={t(project ? 'common.save' : 'projects.form.create')}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        autoComplete="off"
        nextField="address"
      />
      <FormTextField
        form={form}
        name="address"
        label={t('projects.form.address')}
        placeholder={t('projects.form.addressPlaceholder')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      {canChangeClient && (
        <PickerField
          label={t('projects.form.client')}
          icon={ChevronDown}
          value={clientName || undefined}
          error={form.formState.errors.clientId?.message}
          onPress={() => setIsPickingClient(true)}
        />
      )}
      <View className="flex-row gap-3">
        <FormDateField
          form={form}
          name="startDate"
          label={t('projects.form.startDate')}
          className="flex-1"
        />
        <FormDateField
          form={form}
          name="plannedEndDate"
          label={t('projects.form.plannedEndDate')}
          className="flex-1"
        />
      </View>
      {isPickingClient && (
        <ClientPickerSheet
          onClose={() => setIsPickingClient(false)}
          onPick={pickedClient => {
            selectClient(pickedClient);
            setIsPickingClient(false);
          }}
        />
      )}
    </FormScreen>
  );
}
