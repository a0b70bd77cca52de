import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, percentageSchema, useZodForm } from '@/shared/forms';
import { Notice } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import { setVatRate } from '../domain/lineEdits';
import { toShortInput } from '../domain/lineForm';
import { getDefaultVatPct } from '../domain/newLines';
import { calculateTotals } from '../domain/totals';
import { getMaterialsNotice } from '../labels';
import type { DraftSheetProps } from './draftSheetProps';
import { VatField } from './VatField';

const vatSchema = z.object({ vatPct: percentageSchema });

export function VatSheet({ budget, writer, onClose }: DraftSheetProps) {
  const { t } = useTranslation();
  const initialValues = {
    vatPct: toShortInput(getDefaultVatPct(budget.lines)),
  };
  const controller = useZodForm(
    vatSchema,
    initialValues,
    async ({ vatPct }) => {
      await writer.saveLines(lines => setVatRate(lines, vatPct));
      onClose();
    },
  );
  const { form } = controller;
  const text = useWatch({ control: form.control, name: 'vatPct' });
  const { data: vatPct } = percentageSchema.safeParse(text);
  const changedLines =
    vatPct === undefined ? null : setVatRate(budget.lines, vatPct);
  const materialsNotice = changedLines && getMaterialsNotice(changedLines);

  return (
    <FormSheet
      controller={controller}
      title={t('budgets.vat.title')}
      submitLabel={t('budgets.vat.apply', { count: budget.lines.length })}
      onClose={onClose}
    >
      <VatField form={form} />
      {materialsNotice && <Notice {...materialsNotice} />}
      <AmountSummary
        label={t('budgets.totals.newTotal')}
        amount={changedLines && calculateTotals(changedLines).total}
      />
    </FormSheet>
  );
}
