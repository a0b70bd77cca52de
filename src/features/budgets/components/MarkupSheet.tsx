import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createDecimalSchema,
  FormDecimalField,
  FormSheet,
  useZodForm,
} from '@/shared/forms';
import { formatPercent } from '@/shared/i18n/format';
import { showToast } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import { applyMarkup, restorePrices } from '../domain/lineEdits';
import { calculateTotals } from '../domain/totals';
import type { DraftSheetProps } from './draftSheetProps';
import { PresetField } from './PresetField';
import { ProfitStrip } from './ProfitStrip';

const MARKUP_PRESETS = ['15', '20', '25', '30'];
const markupSchema = z.object({
  markupPct: createDecimalSchema({ decimalPlaces: 2, min: '0', max: '1000' }),
});

export function MarkupSheet({ budget, writer, onClose }: DraftSheetProps) {
  const { t } = useTranslation();
  const controller = useZodForm(
    markupSchema,
    { markupPct: '25' },
    async ({ markupPct }) => {
      await writer.saveLines(lines => applyMarkup(lines, markupPct));
      onClose();
      const undoMarkup = () =>
        writer.editLines(lines => restorePrices(lines, budget.lines));
      showToast(t('budgets.markup.applied'), {
        action: { label: t('common.undo'), onPress: undoMarkup },
      });
    },
  );
  const { form } = controller;
  const text = useWatch({ control: form.control, name: 'markupPct' });
  const { data: markupPct } = markupSchema.shape.markupPct.safeParse(text);
  const repricedLines =
    markupPct === undefined ? null : applyMarkup(budget.lines, markupPct);

  return (
    <FormSheet
      controller={controller}
      title={t('budgets.markup.title')}
      subtitle={t('budgets.markup.explanation')}
      submitLabel={t('budgets.markup.title')}
      onClose={onClose}
    >
      <PresetField
        label={t('budgets.markup.label')}
        presets={MARKUP_PRESETS.map(value => ({
          value,
          label: formatPercent(value),
        }))}
        customLabel={t('budgets.otherValue')}
        value={text}
        onChange={value => form.setValue('markupPct', value)}
      >
        <FormDecimalField
          form={form}
          name="markupPct"
          label={t('budgets.markup.percentage')}
          suffix="%"
        />
      </PresetField>
      {repricedLines && <ProfitStrip lines={repricedLines} />}
      <AmountSummary
        label={t('budgets.totals.newTotal')}
        amount={repricedLines && calculateTotals(repricedLines).total}
      />
    </FormSheet>
  );
}
