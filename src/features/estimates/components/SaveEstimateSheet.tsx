import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  FormDecimalField,
  FormSheet,
  FormTextField,
  useZodForm,
} from '@/shared/forms';
import { showToast } from '@/shared/ui';
import type { BudgetLine } from '../api';
import { toEstimateLines } from '../domain/scaling';
import { areaSchema } from '../domain/schemas';
import { useEstimateWriter } from '../hooks/useEstimates';

const saveSchema = z.object({
  name: createRequiredTextSchema(),
  area: areaSchema,
});

type Props = { lines: BudgetLine[]; onClose: () => void };

export function SaveEstimateSheet({ lines, onClose }: Props) {
  const { t } = useTranslation();
  const { createEstimate } = useEstimateWriter();
  const controller = useZodForm(
    saveSchema,
    { name: '', area: '' },
    async ({ name, area }) => {
      await createEstimate({ name, lines: toEstimateLines(lines, area) });
      onClose();
      showToast(t('estimates.saved'));
    },
  );

  return (
    <FormSheet
      controller={controller}
      title={t('estimates.saveAs.title')}
      subtitle={t('estimates.saveAs.subtitle')}
      submitLabel={t('estimates.saveAs.save')}
      onClose={onClose}
    >
      <FormTextField
        form={controller.form}
        name="name"
        label={t('estimates.name')}
        placeholder={t('estimates.namePlaceholder')}
        autoComplete="off"
        nextField="area"
      />
      <FormDecimalField
        form={controller.form}
        name="area"
        label={t('estimates.saveAs.area')}
        hint={t('estimates.saveAs.areaHint')}
        suffix="m²"
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
