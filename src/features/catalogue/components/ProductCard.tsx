import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, IconButton, Pill, Skeleton, Text } from '@/shared/ui';
import type { Product } from '../api';
import { ProductImage } from './ProductImage';
import { DiscountPill, ProductPrice } from './ProductPrice';

type Props = {
  product: Product;
  onOpen: () => void;
  onAdd: () => void;
  /** The quantity chosen in a picker, with its unit. */
  selectedQuantity?: string;
};

export function ProductCard({
  product,
  selectedQuantity,
  onOpen,
  onAdd,
}: Props) {
  const { t } = useTranslation();
  const { name } = product;
  return (
    <View
      className={clsx(
        'grow overflow-hidden rounded-2xl border bg-card',
        selectedQuantity ? 'border-link' : 'border-border',
      )}
    >
      <Pressable
        role="button"
        onPress={onOpen}
        className="grow active:opacity-70"
      >
        <ProductImage
          url={product.imageUrls[0]}
          isLarge
          className="aspect-[4/3] w-full"
        />
        <View className="grow px-3 pb-3 pt-2.5">
          <Text variant="caption" numberOfLines={1}>
            {product.supplier.name}
          </Text>
          <Text weight="semibold" numberOfLines={3} className="grow">
            {name}
          </Text>
          <View className="mt-1 min-h-10 justify-end pr-10">
            <ProductPrice product={product} variant="heading" />
          </View>
        </View>
        <View className="absolute inset-x-2 top-2 flex-row flex-wrap justify-between gap-1">
          <DiscountPill product={product} />
          {selectedQuantity && <Pill tone="info" label={selectedQuantity} />}
        </View>
      </Pressable>
      <IconButton
        icon={selectedQuantity ? Check : Plus}
        variant={selectedQuantity ? 'primary' : 'tinted'}
        label={t(selectedQuantity ? 'catalogue.change' : 'catalogue.add', {
          name,
        })}
        onPress={onAdd}
        className="absolute bottom-1.5 right-1.5"
      />
    </View>
  );
}

export function ProductCardsSkeleton({ rowCount }: { rowCount: number }) {
  const card = (
    <Card isFlush className="flex-1">
      <View className="aspect-[4/3] bg-border" />
      <View className="gap-2.5 p-3">
        <Skeleton className="h-3 w-3/5" />
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5 w-4/5" />
        <Skeleton className="mt-3 h-5 w-2/5" />
      </View>
    </Card>
  );
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} className="flex-row gap-3">
      {card}
      {card}
    </View>
  ));
}
