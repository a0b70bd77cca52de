import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/features/media';
import { type Form, FormDateField, FormTextField } from '@/shared/forms';
import { RowGroup, SwitchRow } from '@/shared/ui';
import type { EntryKind } from '../domain/entries';
import type { EntryFields, EntryFormValues } from '../domain/entryForm';

type Props = { form: Form<EntryFormValues, EntryFields>; kind: EntryKind };

/** The fields that a quick entry leaves at their defaults. */
export function EntryDetailFields({ form, kind }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={form.control}
        name="receipt"
        render={({ field }) => (
          <PhotoField
            label={t('moneyEntries.form.receipt')}
            isOptional
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('moneyEntries.form.note')}
        placeholder={t(`moneyEntries.form.notePlaceholder.${kind}`)}
        autoComplete="off"
        isOptional
      />
      <FormDateField
        form={form}
        name="date"
        label={t('moneyEntries.form.date')}
      />
      <Controller
        control={form.control}
        name="isRefund"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title={t('moneyEntries.form.isRefund')}
              caption={t(`moneyEntries.form.refundHint.${kind}`)}
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
