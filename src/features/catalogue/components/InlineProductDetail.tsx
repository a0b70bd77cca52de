import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, RowsSkeleton } from '@/shared/ui';
import { useProduct } from '../hooks/useProducts';
import { ProductGallery } from './ProductGallery';
import { ProductSpecs } from './ProductSpecs';

type Props = { productId: string };

function DetailContent({ productId }: Props) {
  return (
    <QueryView
      isInline
      query={useProduct(productId)}
      skeleton={<RowsSkeleton count={3} />}
    >
      {detail => (
        <>
          <ProductGallery urls={detail.product.imageUrls} />
          <ProductSpecs {...detail} />
        </>
      )}
    </QueryView>
  );
}

/** A link that expands to the product's photos and specs, so that a picker keeps its selections. */
export function InlineProductDetail({ productId }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return isExpanded ? (
    <DetailContent productId={productId} />
  ) : (
    <Button
      variant="link"
      label={t('catalogue.picker.showDetail')}
      onPress={() => setIsExpanded(true)}
    />
  );
}
