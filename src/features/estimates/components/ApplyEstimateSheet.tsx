import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDecimalField, FormError, useZodForm } from '@/shared/forms';
import { Button, PickerSheet, Sheet } from '@/shared/ui';
import type { BudgetLine, Estimate } from '../api';
import { toBudgetLines } from '../domain/scaling';
import { createAreaSchema } from '../domain/schemas';
import { useEstimates } from '../hooks/useEstimates';
import { searchEstimates } from '../searchEstimates';
import { BudgetPreview } from './BudgetPreview';
import { EstimateRow } from './EstimateRow';

type Props = {
  /** The rate that the new lines take. */
  vatPct: string;
  /** The sheet shows the error if it rejects. */
  onApply: (lines: BudgetLine[]) => unknown;
  onClose: () => void;
};

function AreaSheet({
  estimate,
  vatPct,
  onApply,
  onBack,
  onClose,
}: Props & { estimate: Estimate; onBack: () => void }) {
  const { t } = useTranslation();
  const { lines } = estimate;
  const areaSchema = createAreaSchema(lines);
  const { form, submit, isSubmitting } = useZodForm(
    z.object({ area: areaSchema }),
    { area: '' },
    ({ area }) => onApply(toBudgetLines(lines, area, vatPct)),
  );
  const areaText = useWatch({ control: form.control, name: 'area' });

  return (
    <Sheet
      title={estimate.name}
      subtitle={
        estimate.isExample ? t('estimates.apply.exampleHint') : undefined
      }
      onClose={onClose}
    >
      <FormDecimalField
        form={form}
        name="area"
        label={t('estimates.area')}
        hint={t('estimates.apply.areaHint')}
        suffix="m²"
        onSubmitEditing={submit}
      />
      <BudgetPreview
        lines={lines}
        area={areaSchema.safeParse(areaText).data ?? null}
        vatPct={vatPct}
      />
      <FormError form={form} />
      <Button
        label={t('estimates.apply.add', { count: lines.length })}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('estimates.apply.chooseAnother')}
        variant="link"
        onPress={onBack}
      />
    </Sheet>
  );
}

/** Chooses an estimate, asks for the area and previews the total, all from the cache. */
export function ApplyEstimateSheet(props: Props) {
  const { t } = useTranslation();
  const estimates = useEstimates();
  const [estimate, setEstimate] = useState<Estimate>();

  return estimate ? (
    <AreaSheet
      estimate={estimate}
      onBack={() => setEstimate(undefined)}
      {...props}
    />
  ) : (
    <PickerSheet
      title={t('estimates.apply.title')}
      query={estimates}
      searchPlaceholder={t('estimates.search')}
      emptyMessage={t('estimates.apply.empty')}
      searchItems={searchEstimates}
      renderRow={item => (
        <EstimateRow
          key={item.id}
          estimate={item}
          onPress={() => setEstimate(item)}
        />
      )}
      onClose={props.onClose}
    />
  );
}
