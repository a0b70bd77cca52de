import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subtractMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Card,
  CardsSkeleton,
  Header,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Skeleton,
  Text,
} from '@/shared/ui';
import type { Product, ProductDetail } from '../api';
import { ProductGallery } from '../components/ProductGallery';
import {
  DiscountPill,
  hasDiscount,
  ProductPrice,
} from '../components/ProductPrice';
import { ProductSpecs } from '../components/ProductSpecs';
import { SupplierCard } from '../components/SupplierCard';
import { useProduct } from '../hooks/useProducts';

const SKELETON = (
  <>
    <Skeleton className="aspect-[4/3]" />
    <Skeleton className="h-6 w-4/5" />
    <CardsSkeleton count={2} />
  </>
);

function PriceCard({ product }: { product: Product }) {
  const { t } = useTranslation();
  const saving = subtractMoney(product.listPrice, product.discountedPrice);
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <ProductPrice product={product} variant="hero" />
        <Text variant="caption">
          {hasDiscount(product)
            ? t('catalogue.detail.saving', { saving: formatMoney(saving) })
            : t('catalogue.detail.excludingVat')}
        </Text>
      </View>
      <DiscountPill product={product} />
    </Card>
  );
}

function ProductContent(detail: ProductDetail) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { product, training } = detail;
  return (
    <>
      {!detail.isAvailable && (
        <Notice tone="warning" message={t('catalogue.detail.withdrawn')} />
      )}
      <ProductGallery urls={product.imageUrls} />
      <Text variant="title" role="heading">
        {product.name}
      </Text>
      <PriceCard product={product} />
      <SupplierCard
        name={product.supplier.name}
        caption={t('catalogue.detail.supplierProducts')}
        conditions={detail.supplierConditions}
        onPress={() => navigation.push('SupplierProducts', product.supplier)}
      />
      {training && (
        <Card isFlush>
          <Row
            icon={GraduationCap}
            tone="warning"
            title={training.title}
            caption={t('catalogue.detail.course')}
            onPress={() => navigation.push('Course', { courseId: training.id })}
          />
        </Card>
      )}
      <ProductSpecs {...detail} />
    </>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useProduct(route.params.productId);
  const header = (
    <Header
      title={t('catalogue.detail.title')}
      subtitle={query.data?.product.category}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {detail => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ProductContent {...detail} />
            </ScrollContent>
            {detail.isAvailable && (
              <BottomBar>
                <Button
                  icon={Plus}
                  label={t('catalogue.detail.addToBudget')}
                  onPress={() =>
                    navigation.navigate('AddToBudget', route.params)
                  }
                />
              </BottomBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
