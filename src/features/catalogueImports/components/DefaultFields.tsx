import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAllSuppliers } from '@/features/catalogue';
import { matchesSearch } from '@/shared/domain/textSearch';
import { FormChoiceField, FormTextField } from '@/shared/forms';
import { unitSchema } from '@/shared/forms/FormUnitField';
import { formatUnit } from '@/shared/i18n/format';
import { Chip, ChipScroller, SectionTitle, Text } from '@/shared/ui';
import type { MappingForm } from '../hooks/useMappingForm';

const MAX_SUGGESTION_COUNT = 10;

function SupplierSuggestions({ form }: { form: MappingForm }) {
  const text = useWatch({ control: form.control, name: 'defaultSupplier' });
  const suppliers = (useAllSuppliers().data ?? [])
    .filter(supplier => matchesSearch(text, [supplier.name]))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    suppliers.length > 0 && (
      <ChipScroller>
        {suppliers.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={name === text}
            onPress={() =>
              form.setValue('defaultSupplier', name, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipScroller>
    )
  );
}

/** Asks for a value for each of supplier, category and unit that no column holds. */
export function DefaultFields({ form }: { form: MappingForm }) {
  const { t } = useTranslation();
  const fields = useWatch({ control: form.control, name: 'columnFields' });
  const needsSupplier = !fields.includes('supplier');
  const needsCategory = !fields.includes('category');
  const needsUnit = !fields.includes('unit');
  if (!needsSupplier && !needsCategory && !needsUnit) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('catalogueImports.mapping.defaults')} />
      <Text variant="caption">
        {t('catalogueImports.mapping.defaultsHint')}
      </Text>
      {needsSupplier && (
        <>
          <FormTextField
            form={form}
            name="defaultSupplier"
            label={t('catalogueImports.fields.supplier')}
            autoCapitalize="words"
          />
          <SupplierSuggestions form={form} />
        </>
      )}
      {needsCategory && (
        <FormTextField
          form={form}
          name="defaultCategory"
          label={t('catalogueImports.fields.category')}
        />
      )}
      {needsUnit && (
        <FormChoiceField
          form={form}
          name="defaultUnit"
          label={t('catalogueImports.fields.unit')}
          options={unitSchema.options.map(value => ({
            value,
            label: formatUnit(value),
          }))}
        />
      )}
    </>
  );
}
