import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProjectPickerSheet, useProject } from '@/features/projects';
import type { Form } from '@/shared/forms';
import { PickerField } from '@/shared/ui';
import type { EntryFields, EntryFormValues } from '../domain/entryForm';

export function ProjectField({
  form,
}: {
  form: Form<EntryFormValues, EntryFields>;
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'projectId',
  });
  return (
    <>
      <PickerField
        label={t('moneyEntries.form.project')}
        icon={ChevronDown}
        value={useProject(field.value).data?.name}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProjectPickerSheet
          onClose={() => setIsPicking(false)}
          onPick={project => {
            field.onChange(project.id);
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
}
