import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FormDateField, FormDecimalField, FormSheet } from '@/shared/forms';
import { Field, Icon, RowGroup, Text } from '@/shared/ui';
import type { PurchaseItem } from '../api';
import { formatItemQuantity } from '../domain/orders';
import {
  type PurchaseFormOptions,
  usePurchaseForm,
} from '../hooks/usePurchaseForm';

type CheckboxProps = {
  item: PurchaseItem;
  isChecked: boolean;
  onToggle: () => void;
};

function ItemCheckbox({ item, isChecked, onToggle }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:bg-muted"
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-md border',
          isChecked ? 'border-primary bg-primary' : 'border-muted-foreground',
        )}
      >
        {isChecked && <Icon icon={Check} color="on-primary" size={16} />}
      </View>
      <Text weight="medium" numberOfLines={2} className="flex-1">
        {item.name}
      </Text>
      <Text variant="caption">{formatItemQuantity(item)}</Text>
    </Pressable>
  );
}

export function PurchaseSheet({
  onClose,
  ...options
}: PurchaseFormOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const { controller, items, toggleProduct } = usePurchaseForm(options);
  const { form } = controller;
  const productIds = useWatch({ control: form.control, name: 'productIds' });

  return (
    <FormSheet
      controller={controller}
      title={t('purchases.markPurchased')}
      subtitle={options.order.supplierName}
      submitLabel={t('purchases.form.save')}
      needsConnection
      onClose={onClose}
    >
      <Field
        label={t('purchases.form.products')}
        error={form.formState.errors.productIds?.message}
      >
        <RowGroup>
          {items.map(item => (
            <ItemCheckbox
              key={item.productId}
              item={item}
              isChecked={productIds.includes(item.productId)}
              onToggle={() => toggleProduct(item.productId)}
            />
          ))}
        </RowGroup>
      </Field>
      <FormDecimalField
        form={form}
        name="amount"
        label={t('purchases.form.amount')}
        hint={t('purchases.form.amountHint')}
        suffix="€"
        nextField="vatPct"
      />
      <View className="flex-row gap-3">
        <FormDecimalField
          form={form}
          name="vatPct"
          label={t('purchases.form.vat')}
          suffix="%"
          className="flex-1"
        />
        <FormDateField
          form={form}
          name="date"
          label={t('purchases.form.date')}
          className="flex-1"
        />
      </View>
    </FormSheet>
  );
}
