import { useTranslation } from 'react-i18next';
import { ProductRow, useProducts } from '@/features/catalogue';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { Button, Header, List, QueryView, Screen } from '@/shared/ui';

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
              query.isNextPageFailed && (
                <Button
                  variant="secondary"
                  label={t('common.retry')}
                  onPress={query.loadNextPage}
                />
              )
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
