import { useTranslation } from 'react-i18next';
import { ProductRow, useProducts } from '@/features/catalogue';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { Header, List, QueryView, Screen } from '@/shared/ui';
import { LoadMoreButton } from '@/shared/ui/LoadMoreButton';

export function CourseProductsScreen({ route }: ScreenProps<'CourseProducts'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useProducts({ trainingId: route.params.courseId });

  return (
    <Screen header={<Header title={t('training.products')} />}>
      <QueryView query={query}>
        {products => (
          <List
            variant="rows"
            items={products}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
            footer={
              <LoadMoreButton list={query} label={t('catalogue.loadMore')} />
            }
            renderItem={product => (
              <ProductRow
                product={product}
                onPress={() =>
                  navigation.navigate('Product', { productId: product.id })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
