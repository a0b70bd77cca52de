import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/shared/navigation';
import { Header, Screen } from '@/shared/ui';
import { ProductBrowser } from '../components/ProductBrowser';
import { useProductSearch } from '../hooks/useProductSearch';

export function SupplierProductsScreen({
  route,
}: ScreenProps<'SupplierProducts'>) {
  const { t } = useTranslation();
  const { id, name } = route.params;
  const search = useProductSearch({ suppliers: { value: id, label: name } });
  const title = search.selection.suppliers?.label ?? t('common.tabs.catalogue');
  return (
    <Screen
      header={<Header title={title} subtitle={t('catalogue.subtitle')} />}
    >
      <ProductBrowser search={search} />
    </Screen>
  );
}
