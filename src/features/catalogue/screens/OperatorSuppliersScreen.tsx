import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/shared/i18n/format';
import { IconButton, Pill, Screen, TabHeader } from '@/shared/ui';
import type { Supplier } from '../api';
import { SupplierFormSheet } from '../components/SupplierFormSheet';
import { SupplierList } from '../components/SupplierList';
import { useAllSuppliers } from '../hooks/useSuppliers';

export function OperatorSuppliersScreen() {
  const { t } = useTranslation();
  const query = useAllSuppliers();
  const [openForm, setOpenForm] = useState<{ supplier?: Supplier }>();

  function renderBadge({ active, defaultDiscountPct }: Supplier) {
    const discount = formatPercent(defaultDiscountPct);
    return active ? (
      <Pill
        tone="info"
        label={t('catalogue.suppliers.default', { discount })}
      />
    ) : (
      <Pill tone="warning" label={t('catalogue.suppliers.inactive')} />
    );
  }

  const header = (
    <TabHeader
      title={t('common.tabs.suppliers')}
      subtitle={
        query.data &&
        t('catalogue.suppliers.count', { count: query.data.length })
      }
      action={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('catalogue.supplierForm.new')}
          onPress={() => setOpenForm({})}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <SupplierList
        query={query}
        emptyMessage={t('catalogue.suppliers.operatorEmpty')}
        renderBadge={renderBadge}
        onSelect={supplier => setOpenForm({ supplier })}
      />
      {openForm && (
        <SupplierFormSheet
          supplier={openForm.supplier}
          onClose={() => setOpenForm(undefined)}
        />
      )}
    </Screen>
  );
}
