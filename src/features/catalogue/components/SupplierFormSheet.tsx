import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDecimalField, FormSheet, FormTextField } from '@/shared/forms';
import { Card, showToast, SwitchRow } from '@/shared/ui';
import type { Supplier } from '../api';
import { useSupplierForm } from '../hooks/useSupplierForm';

type Props = { supplier?: Supplier; onClose: () => void };

export function SupplierFormSheet({ supplier, onClose }: Props) {
  const { t } = useTranslation();
  const controller = useSupplierForm(supplier, () => {
    onClose();
    showToast(t('catalogue.supplierForm.saved'));
  });
  const { form } = controller;
  const activeField = useController({ control: form.control, name: 'active' });

  return (
    <FormSheet
      controller={controller}
      title={t(`catalogue.supplierForm.${supplier ? 'edit' : 'new'}`)}
      submitLabel={t('catalogue.supplierForm.save')}
      needsConnection
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('catalogue.supplierForm.name')}
        autoCapitalize="words"
        nextField="defaultDiscountPct"
      />
      <FormDecimalField
        form={form}
        name="defaultDiscountPct"
        label={t('catalogue.supplierForm.discount')}
        hint={t('catalogue.supplierForm.discountHint')}
        suffix="%"
        nextField="conditions"
      />
      <FormTextField
        form={form}
        name="conditions"
        label={t('catalogue.supplierForm.conditions')}
        isOptional
        multiline
      />
      <Card isFlush>
        <SwitchRow
          title={t('catalogue.supplierForm.active')}
          caption={t('catalogue.supplierForm.activeHint')}
          value={activeField.field.value}
          onChange={activeField.field.onChange}
        />
      </Card>
    </FormSheet>
  );
}
