import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '@/shared/infrastructure/query';
import {
  Button,
  EmptyState,
  NoResults,
  Notice,
  QueryView,
  Text,
  useScrollProps,
} from '@/shared/ui';
import { ListCell } from '@/shared/ui/ListCell';
import type { Product } from '../api';
import type { ProductsQuery } from '../hooks/useProducts';
import type { ProductSearchState } from '../hooks/useProductSearch';
import { ProductCardsSkeleton } from './ProductCard';

const COLUMN_COUNT = 2;

function NextPageStatus({ products }: { products: ProductsQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Text variant="caption" className="text-center">
        {t('catalogue.moreWhenOnline')}
      </Text>
    );
  }
  return products.isNextPageFailed ? (
    <Button
      variant="secondary"
      label={t('catalogue.loadMore')}
      onPress={products.loadNextPage}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} className="py-3" />
  );
}

function EmptyResult({ search }: { search: ProductSearchState }) {
  const { t } = useTranslation();
  if (search.filterCount > 0) {
    const label = t('catalogue.filters.clear');
    return (
      <NoResults
        action={{ label, variant: 'secondary', onPress: search.clearFilters }}
      />
    );
  }
  return search.hasQuery ? (
    <NoResults />
  ) : (
    <EmptyState
      icon={Store}
      title={t('catalogue.empty.title')}
      message={t('catalogue.empty.message')}
    />
  );
}

type Props = {
  search: ProductSearchState;
  renderCard: (product: Product) => ReactElement;
  header?: ReactNode;
};

export function ProductGrid({ search, renderCard, header }: Props) {
  const { t } = useTranslation();
  const { products, requestKey } = search;
  const listRef = useRef<FlashListRef<Product>>(null);
  const scrollProps = useScrollProps({ onRefresh: products.refetch });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [requestKey]);

  const listHeader = products.correctedQuery ? (
    <Notice
      message={t('catalogue.corrected', { query: products.correctedQuery })}
    />
  ) : (
    header
  );

  return (
    <QueryView
      query={products}
      skeleton={<ProductCardsSkeleton rowCount={3} />}
    >
      {items => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          data={items}
          numColumns={COLUMN_COUNT}
          CellRendererComponent={ListCell}
          keyExtractor={product => product.id}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={products.loadNextPage}
          onEndReachedThreshold={1.5}
          renderItem={({ item, index }) => (
            <View
              className={clsx(
                'grow pb-3',
                index % COLUMN_COUNT === 0 ? 'pr-1.5' : 'pl-1.5',
              )}
            >
              {renderCard(item)}
            </View>
          )}
          ListHeaderComponent={
            listHeader && items.length > 0 ? (
              <View className="gap-3 pb-3">{listHeader}</View>
            ) : null
          }
          ListFooterComponent={
            products.hasNextPage ? <NextPageStatus products={products} /> : null
          }
          ListEmptyComponent={<EmptyResult search={search} />}
        />
      )}
    </QueryView>
  );
}
