import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Header, Pill, Screen } from '@/shared/ui';
import type { Supplier } from '../api';
import { SupplierList } from '../components/SupplierList';
import { useActiveSuppliers } from '../hooks/useSuppliers';

export function SuppliersScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useActiveSuppliers();

  function renderBadge({ maxDiscountPct }: Supplier) {
    if (!maxDiscountPct || Number(maxDiscountPct) === 0) {
      return null;
    }
    const discount = formatPercent(maxDiscountPct);
    return (
      <Pill
        tone="success"
        label={t('catalogue.suppliers.upTo', { discount })}
      />
    );
  }

  const header = (
    <Header
      title={t('common.tabs.suppliers')}
      subtitle={t('catalogue.suppliers.subtitle')}
    />
  );

  return (
    <Screen header={header}>
      <SupplierList
        query={query}
        emptyMessage={t('catalogue.empty.message')}
        renderBadge={renderBadge}
        onSelect={({ id, name }) =>
          navigation.navigate('SupplierProducts', { id, name })
        }
      />
    </Screen>
  );
}
