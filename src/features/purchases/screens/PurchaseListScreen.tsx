import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/features/companies';
import { useProject } from '@/features/projects';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { useDeviceServices } from '@/shared/ports';
import {
  BottomBar,
  Button,
  CardsSkeleton,
  ConnectionHint,
  EmptyState,
  Header,
  List,
  QueryView,
  Screen,
  showToast,
} from '@/shared/ui';
import type { SupplierOrder } from '../api';
import { OrderCard } from '../components/OrderCard';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { PurchaseSummary } from '../components/PurchaseSummary';
import {
  composeOrderText,
  isOrderComplete,
  sortOrders,
} from '../domain/orders';
import { useSupplierOrders } from '../hooks/useSupplierOrders';

export function PurchaseListScreen({ route }: ScreenProps<'PurchaseList'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { shareSheet } = useDeviceServices();
  const query = useSupplierOrders(projectId);
  const project = useProject(projectId).data;
  const company = useCompany().data;
  const [openOrder, setOpenOrder] = useState<SupplierOrder>();

  const { mutate: shareOrders } = useMutation({
    mutationFn: (orders: SupplierOrder[]) =>
      shareSheet.shareText(
        composeOrderText(orders, {
          companyName: company?.name ?? '',
          projectName: project?.name ?? '',
          address: project?.address ?? '',
        }),
      ),
  });

  const emptyState = (
    <EmptyState
      icon={ShoppingCart}
      title={t('purchases.empty.title')}
      message={t('purchases.empty.message')}
      action={{
        label: t('purchases.empty.action'),
        variant: 'secondary',
        onPress: navigation.goBack,
      }}
    />
  );

  return (
    <Screen
      header={<Header title={t('purchases.title')} subtitle={project?.name} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {orders => (
          <>
            <List
              items={sortOrders(orders).map(order => ({
                ...order,
                id: order.supplierId,
              }))}
              onRefresh={query.refetch}
              header={orders.length > 0 && <PurchaseSummary orders={orders} />}
              empty={emptyState}
              renderItem={order => (
                <OrderCard
                  order={order}
                  onShare={() => shareOrders([order])}
                  onMarkPurchased={() => setOpenOrder(order)}
                />
              )}
            />
            {!orders.every(isOrderComplete) && (
              <BottomBar>
                <ConnectionHint />
                <Button
                  label={t('purchases.shareList')}
                  icon={Share}
                  onPress={() => shareOrders(orders)}
                />
              </BottomBar>
            )}
          </>
        )}
      </QueryView>
      {openOrder && company && (
        <PurchaseSheet
          projectId={projectId}
          order={openOrder}
          defaultVatPct={company.defaultVatPct}
          onClose={() => setOpenOrder(undefined)}
          onRecorded={() => {
            setOpenOrder(undefined);
            showToast(t('purchases.recorded'));
          }}
        />
      )}
    </Screen>
  );
}
