import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, renderScreen } from '@/testing';
import type { Supplier } from '../api';
import { SupplierProductsScreen } from '../screens/SupplierProductsScreen';
import { SuppliersScreen } from '../screens/SuppliersScreen';
import { CATALOGUE_ROUTES, TAP, TILE } from './fixtures';

const SUPPLIER: Supplier = {
  ...TILE.supplier,
  active: true,
  conditions: 'Free delivery.',
  defaultDiscountPct: '10.00',
  maxDiscountPct: '20.00',
  productCount: 1,
};

test("a supplier's card opens its products", async () => {
  const { onNavigate } = await renderScreen(<SuppliersScreen />, {
    routes: { 'GET /suppliers': createPage([SUPPLIER]) },
  });

  fireEvent.press(await screen.findByText(SUPPLIER.conditions));

  expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
    name: 'SupplierProducts',
    params: TILE.supplier,
  });
});

test("a supplier's products leave out those of other suppliers", async () => {
  await renderScreen(
    <SupplierProductsScreen route={{ params: TILE.supplier }} />,
    { routes: CATALOGUE_ROUTES },
  );

  expect(await screen.findByText(TILE.name)).toBeOnTheScreen();
  expect(screen.queryByText(TAP.name)).not.toBeOnTheScreen();
});
