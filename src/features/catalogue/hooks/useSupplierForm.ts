import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_MAX_LENGTH,
  percentageSchema,
  useZodForm,
} from '@/shared/forms';
import { formatDecimal } from '@/shared/i18n/format';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useConfirm } from '@/shared/ui';
import { saveSupplier, type Supplier } from '../api';

const supplierSchema = z.object({
  name: createRequiredTextSchema(),
  conditions: createTextSchema(LONG_TEXT_MAX_LENGTH),
  defaultDiscountPct: percentageSchema,
  active: z.boolean(),
});

/** Edits `supplier`, or creates one if it is undefined. */
export function useSupplierForm(
  supplier: Supplier | undefined,
  onSaved: () => void,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const defaultValues = {
    name: supplier?.name ?? '',
    conditions: supplier?.conditions ?? '',
    defaultDiscountPct: formatDecimal(supplier?.defaultDiscountPct ?? 0),
    active: supplier?.active ?? true,
  };

  const confirmDeactivation = (name: string) =>
    confirm({
      title: t('catalogue.supplierForm.deactivateTitle', { name }),
      message: t('catalogue.supplierForm.deactivateMessage'),
      confirmLabel: t('catalogue.supplierForm.deactivate'),
      isDestructive: true,
    });

  return useZodForm(supplierSchema, defaultValues, async values => {
    const isDeactivating = supplier?.active && !values.active;
    if (isDeactivating && !(await confirmDeactivation(values.name))) {
      return;
    }
    await saveSupplier(supplier?.id, values);
    await invalidateTopics(queryClient, ['suppliers']);
    onSaved();
  });
}
