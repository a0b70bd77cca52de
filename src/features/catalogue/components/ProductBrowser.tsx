import type { ReactNode } from 'react';
import { useStackNavigation } from '@/shared/navigation';
import type { ProductSearchState } from '../hooks/useProductSearch';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductGrid';
import { SearchControls } from './SearchControls';

type Props = { search: ProductSearchState; header?: ReactNode };

/** The catalogue outside a picker: a card opens its product, and "+" asks for a budget. */
export function ProductBrowser({ search, header }: Props) {
  const navigation = useStackNavigation();
  return (
    <>
      <SearchControls search={search} />
      <ProductGrid
        search={search}
        header={header}
        renderCard={product => {
          const params = { productId: product.id };
          return (
            <ProductCard
              product={product}
              onOpen={() => navigation.push('Product', params)}
              onAdd={() => navigation.navigate('AddToBudget', params)}
            />
          );
        }}
      />
    </>
  );
}
