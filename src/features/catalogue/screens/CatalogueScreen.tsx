import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { Button, Screen, TabHeader } from '@/shared/ui';
import { CategoryStrip } from '../components/CategoryStrip';
import { ProductBrowser } from '../components/ProductBrowser';
import { useProductSearch } from '../hooks/useProductSearch';

export function CatalogueScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const search = useProductSearch();

  const header = (
    <TabHeader
      title={t('common.tabs.catalogue')}
      subtitle={t('catalogue.subtitle')}
      action={
        <Button
          isCompact
          variant="secondary"
          icon={Truck}
          label={t('common.tabs.suppliers')}
          onPress={() => navigation.navigate('Suppliers')}
        />
      }
    />
  );
  const categories = !search.hasQuery && search.filterCount === 0 && (
    <CategoryStrip
      onSelect={name =>
        search.selectOption('categories', { value: name, label: name })
      }
    />
  );

  return (
    <Screen header={header}>
      <ProductBrowser search={search} header={categories} />
    </Screen>
  );
}
