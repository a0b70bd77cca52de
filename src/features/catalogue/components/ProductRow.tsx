import { formatMoney, formatUnit } from '@/shared/i18n/format';
import { Row, type RowProps, Text } from '@/shared/ui';
import type { Product } from '../api';
import { ProductImage } from './ProductImage';

type Props = Partial<RowProps> & { product: Product };

export function ProductRow({ product, ...row }: Props) {
  return (
    <Row
      title={product.name}
      caption={product.supplier.name}
      leading={<ProductImage url={product.imageUrls[0]} />}
      trailing={
        <Text variant="label" isTabular>
          {formatMoney(product.discountedPrice)}
          <Text variant="caption">/{formatUnit(product.unit)}</Text>
        </Text>
      }
      {...row}
    />
  );
}
