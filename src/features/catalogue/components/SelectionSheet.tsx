import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { RowGroup, Sheet, Text } from '@/shared/ui';
import type { Product } from '../api';
import {
  calculateSelectionCost,
  type ProductSelection,
} from '../domain/selections';
import { formatQuantity } from '../formatProduct';
import { ProductRow } from './ProductRow';

type Props = {
  selections: ProductSelection[];
  onEdit: (product: Product) => void;
  onClose: () => void;
};

export function SelectionSheet({ selections, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('catalogue.picker.selection')}
      subtitle={t('catalogue.picker.selectionHint')}
      onClose={onClose}
    >
      <RowGroup>
        {selections.map(selection => (
          <ProductRow
            key={selection.product.id}
            product={selection.product}
            caption={formatQuantity(selection)}
            trailing={
              <Text variant="label" isTabular>
                {formatMoney(calculateSelectionCost(selection))}
              </Text>
            }
            onPress={() => onEdit(selection.product)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
