import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  FormDecimalField,
  positiveQuantitySchema,
  useZodForm,
} from '@/shared/forms';
import { formatDecimalInput, formatUnit } from '@/shared/i18n/format';
import { Button, Sheet } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import type { Product } from '../api';
import { calculateSelectionCost } from '../domain/selections';
import { formatUnitPrice } from '../formatProduct';
import { InlineProductDetail } from './InlineProductDetail';
import { ProductImage } from './ProductImage';

const quantityFormSchema = z.object({ qty: positiveQuantitySchema });

type Props = {
  product: Product;
  /** Set when the product is already selected. */
  qty?: string;
  onSave: (qty: string) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function QuantitySheet({
  product,
  qty,
  onSave,
  onRemove,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { form, submit } = useZodForm(
    quantityFormSchema,
    { qty: formatDecimalInput(String(Number(qty ?? 1))) },
    values => onSave(values.qty),
  );
  const typedQty = positiveQuantitySchema.safeParse(
    useWatch({ control: form.control, name: 'qty' }),
  ).data;
  const cost = typedQty && calculateSelectionCost({ product, qty: typedQty });

  return (
    <Sheet
      title={product.name}
      subtitle={`${product.supplier.name} · ${product.sku}`}
      leading={<ProductImage url={product.imageUrls[0]} />}
      onClose={onClose}
    >
      <FormDecimalField
        form={form}
        name="qty"
        label={t('catalogue.picker.quantity')}
        suffix={formatUnit(product.unit)}
        onSubmitEditing={submit}
      />
      <AmountSummary
        label={t('catalogue.picker.unitPrice', {
          price: formatUnitPrice(product),
        })}
        amount={cost ?? null}
      />
      <View className="flex-row gap-3">
        {qty && (
          <Button
            variant="destructive"
            label={t('catalogue.picker.remove')}
            onPress={onRemove}
            className="flex-1"
          />
        )}
        <Button
          label={t(qty ? 'common.save' : 'catalogue.picker.add')}
          onPress={submit}
          className="flex-1"
        />
      </View>
      <InlineProductDetail productId={product.id} />
    </Sheet>
  );
}
