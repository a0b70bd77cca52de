import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { Card, ProgressBar, Text } from '@/shared/ui';
import type { SupplierOrder } from '../api';
import { calculateRemainingCost, isPurchased } from '../domain/orders';

export function PurchaseSummary({ orders }: { orders: SupplierOrder[] }) {
  const { t } = useTranslation();
  const items = orders.flatMap(order => order.items);
  const purchasedCount = items.filter(isPurchased).length;
  const progress = t('purchases.progress', {
    purchasedCount,
    count: items.length,
  });
  return (
    <Card>
      <View>
        <Text variant="overline">{t('purchases.remaining')}</Text>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(calculateRemainingCost(items))}
        </Text>
      </View>
      <ProgressBar
        label={progress}
        percent={(purchasedCount / items.length) * 100}
      />
      <Text variant="caption">{progress}</Text>
    </Card>
  );
}
