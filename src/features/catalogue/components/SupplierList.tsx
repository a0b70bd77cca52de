import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@/shared/domain/textSearch';
import type { QueryState } from '@/shared/infrastructure/query';
import {
  CardsSkeleton,
  EmptyState,
  List,
  NoResults,
  QueryView,
  SearchField,
} from '@/shared/ui';
import type { Supplier } from '../api';
import { formatProductCount } from '../formatProduct';
import { SupplierCard } from './SupplierCard';

type Props = {
  query: QueryState<Supplier[]>;
  emptyMessage: string;
  renderBadge: (supplier: Supplier) => ReactNode;
  onSelect: (supplier: Supplier) => void;
};

export function SupplierList({
  query,
  emptyMessage,
  renderBadge,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchField = (
    <SearchField
      value={text}
      onChange={setText}
      placeholder={t('catalogue.suppliers.search')}
    />
  );
  const emptyState = (
    <EmptyState
      icon={Truck}
      title={t('catalogue.suppliers.empty')}
      message={emptyMessage}
    />
  );

  return (
    <QueryView query={query} skeleton={<CardsSkeleton count={4} />}>
      {suppliers => (
        <List
          items={suppliers.filter(({ name, conditions }) =>
            matchesSearch(text, [name, conditions]),
          )}
          onRefresh={query.refetch}
          header={suppliers.length > 0 && searchField}
          empty={suppliers.length > 0 ? <NoResults /> : emptyState}
          renderItem={supplier => (
            <SupplierCard
              name={supplier.name}
              caption={formatProductCount(supplier.productCount)}
              conditions={supplier.conditions}
              badge={renderBadge(supplier)}
              onPress={() => onSelect(supplier)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
