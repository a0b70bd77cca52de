import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent, formatUnit } from '@/shared/i18n/format';
import { Pill, Text } from '@/shared/ui';
import type { Product } from '../api';

export function hasDiscount(product: Product): boolean {
  return Number(product.discountPct) > 0;
}

export function DiscountPill({ product }: { product: Product }) {
  return (
    hasDiscount(product) && (
      <Pill tone="success" label={`−${formatPercent(product.discountPct)}`} />
    )
  );
}

type Props = { product: Product; variant: 'heading' | 'hero' };

/** The discounted price, below the struck-through list price. */
export function ProductPrice({ product, variant }: Props) {
  const { t } = useTranslation();
  const price = formatMoney(product.listPrice);
  // A card is narrow, and a price without a unit reads as that of one piece.
  const hasUnit = variant === 'hero' || product.unit !== 'ud';
  return (
    <View>
      {hasDiscount(product) && (
        <Text
          variant="caption"
          aria-label={t('catalogue.listPrice', { price })}
          className="line-through"
        >
          {price}
        </Text>
      )}
      <View className="flex-row flex-wrap items-baseline">
        <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(product.discountedPrice)}
        </Text>
        {hasUnit && <Text variant="caption">/{formatUnit(product.unit)}</Text>}
      </View>
    </View>
  );
}
