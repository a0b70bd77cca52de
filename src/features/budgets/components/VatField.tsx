import { type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Form, FormDecimalField } from '@/shared/forms';
import { formatPercent } from '@/shared/i18n/format';
import { PresetField } from './PresetField';

const VAT_RATES = ['21', '10', '0'];

export function VatField<Input extends { vatPct: string }, Output>({
  form,
}: {
  form: Form<Input, Output>;
}) {
  const { t } = useTranslation();
  const name = 'vatPct' as Path<Input>;
  const { field } = useController({ control: form.control, name });
  return (
    <PresetField
      label={t('budgets.line.vat')}
      presets={VAT_RATES.map(value => ({ value, label: formatPercent(value) }))}
      customLabel={t('budgets.otherValue')}
      value={field.value}
      onChange={field.onChange}
    >
      <FormDecimalField
        form={form}
        name={name}
        label={t('budgets.line.vatRate')}
        suffix="%"
      />
    </PresetField>
  );
}
