import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductImage } from '@/features/catalogue';
import { formatMoney } from '@/shared/i18n/format';
import {
  Button,
  Icon,
  IconButton,
  Pill,
  Row,
  RowGroup,
  Text,
} from '@/shared/ui';
import type { PurchaseItem, SupplierOrder } from '../api';
import {
  calculateRemainingCost,
  formatItemQuantity,
  isOrderComplete,
  isPurchased,
} from '../domain/orders';

function ItemRow({ item }: { item: PurchaseItem }) {
  const { t } = useTranslation();
  const isDiscontinued = !item.isAvailable && !isPurchased(item);
  return (
    <Row
      leading={
        <ProductImage url={item.imageUrl} className="h-10 w-10 rounded-xl" />
      }
      title={item.name}
      caption={t('purchases.sku', { sku: item.sku })}
      trailing={
        <View className="items-end">
          <Text variant="label" isTabular>
            {formatItemQuantity(item)}
          </Text>
          {isPurchased(item) ? (
            <Text variant="caption" weight="medium" color="success">
              {t('purchases.purchased')}
            </Text>
          ) : (
            <Text
              variant="caption"
              color={isDiscontinued ? 'warning' : undefined}
              isTabular
            >
              {isDiscontinued
                ? t('purchases.unavailable')
                : formatMoney(calculateRemainingCost([item]))}
            </Text>
          )}
        </View>
      }
    />
  );
}

type Props = {
  order: SupplierOrder;
  onShare: () => void;
  onMarkPurchased: () => void;
};

export function OrderCard({ order, onShare, onMarkPurchased }: Props) {
  const { t } = useTranslation();
  const { supplierName, conditions, items } = order;
  const isComplete = isOrderComplete(order);
  return (
    <RowGroup>
      <View className="gap-1 bg-muted px-4 py-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="heading" role="heading" className="shrink">
            {supplierName}
          </Text>
          {isComplete ? (
            <Pill
              label={t('purchases.complete')}
              tone="success"
              icon={CircleCheck}
            />
          ) : (
            <Text variant="label" isTabular>
              {formatMoney(calculateRemainingCost(items))}
            </Text>
          )}
        </View>
        {conditions !== '' && !isComplete && (
          <View className="flex-row gap-2">
            <Icon icon={Truck} color="muted-foreground" size={16} />
            <Text variant="caption" className="flex-1">
              {conditions}
            </Text>
          </View>
        )}
      </View>
      {items.map(item => (
        <ItemRow key={item.productId} item={item} />
      ))}
      {!isComplete && (
        <View className="flex-row gap-2 px-4 py-3">
          <Button
            label={t('purchases.markPurchased')}
            icon={CircleCheck}
            variant="secondary"
            isCompact
            needsConnection
            className="flex-1"
            onPress={onMarkPurchased}
          />
          <IconButton
            icon={Share}
            variant="outlined"
            label={t('purchases.shareOrder', { supplierName })}
            onPress={onShare}
          />
        </View>
      )}
    </RowGroup>
  );
}
