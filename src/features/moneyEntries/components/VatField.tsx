import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { subtractMoney } from '@/shared/domain/arithmetic';
import { extractVat } from '@/shared/domain/includedVat';
import {
  type Form,
  FormChoiceField,
  FormDecimalField,
  positiveMoneySchema,
} from '@/shared/forms';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import {
  CUSTOM_VAT,
  type EntryFields,
  type EntryFormValues,
} from '../domain/entryForm';

type Props = { form: Form<EntryFormValues, EntryFields>; vatPcts: string[] };

/** A rate, or the exact amount for a receipt that mixes rates. */
export function VatField({ form, vatPcts }: Props) {
  const { t } = useTranslation();
  const [amountText, vatRate] = useWatch({
    control: form.control,
    name: ['amount', 'vatRate'],
  });
  const amount = positiveMoneySchema.safeParse(amountText).data;
  const vat = amount && vatRate !== CUSTOM_VAT && extractVat(amount, vatRate);

  return (
    <>
      <FormChoiceField
        form={form}
        name="vatRate"
        label={t('moneyEntries.form.vat')}
        options={[
          ...vatPcts.map(value => ({ value, label: formatPercent(value) })),
          { value: CUSTOM_VAT, label: t('moneyEntries.form.customVat') },
        ]}
        hint={
          vat
            ? t('moneyEntries.form.vatBreakdown', {
                base: formatMoney(subtractMoney(amount, vat)),
                vat: formatMoney(vat),
              })
            : undefined
        }
      />
      {vatRate === CUSTOM_VAT && (
        <FormDecimalField
          form={form}
          name="vatAmount"
          label={t('moneyEntries.form.vatAmount')}
          suffix="€"
        />
      )}
    </>
  );
}
