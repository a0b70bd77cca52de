import { useTranslation } from 'react-i18next';
import { ProductRow, useProducts } from '@/features/catalogue';
import { useStackNavigation } from '@/shared/navigation';
import { Button, RowGroup, SectionTitle } from '@/shared/ui';

const PREVIEW_COUNT = 3;

/** The first of the course's products. Renders nothing while it has none to show. */
export function CourseProducts({ courseId }: { courseId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const products = useProducts({ trainingId: courseId }).data ?? [];
  if (products.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('training.products')} />
      <RowGroup>
        {products.slice(0, PREVIEW_COUNT).map(product => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() =>
              navigation.navigate('Product', { productId: product.id })
            }
          />
        ))}
      </RowGroup>
      {products.length > PREVIEW_COUNT && (
        <Button
          variant="link"
          label={t('training.allProducts')}
          onPress={() => navigation.navigate('CourseProducts', { courseId })}
        />
      )}
    </>
  );
}
