import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen, StubFailure } from '@/testing';
import type { PurchaseItem, SupplierOrder } from '../api';
import { PurchaseListScreen } from '../screens/PurchaseListScreen';

const TILE: PurchaseItem = {
  productId: 'tile',
  sku: '00123',
  name: 'Porcelain tile',
  imageUrl: null,
  isAvailable: true,
  unit: 'm2',
  unitCost: '40.00',
  approvedQty: '8.800',
  purchasedQty: '0.000',
  remainingQty: '8.800',
};
const GROUT: PurchaseItem = {
  ...TILE,
  productId: 'grout',
  sku: 'G1',
  name: 'Grout',
  unit: 'kg',
  unitCost: '5.00',
};
const PURCHASED_TRIM = {
  ...TILE,
  productId: 'trim',
  name: 'Trim',
  purchasedQty: '8.800',
  remainingQty: '0.000',
};
const ORDER: SupplierOrder = {
  supplierId: 'alcor',
  supplierName: 'Cerámica Alcor',
  conditions: 'Free delivery.',
  items: [TILE, GROUT, PURCHASED_TRIM],
};

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function renderList(
  orders = [ORDER],
  purchaseResult: object = { orders },
) {
  const result = await renderScreen(
    <PurchaseListScreen route={{ params: { projectId: 'flat' } }} />,
    {
      routes: {
        'GET /company': { name: 'Reformas Albiol', defaultVatPct: '21.00' },
        'GET /projects': createPage([
          { id: 'flat', name: 'Ruzafa flat', address: 'C. de Cádiz 42' },
        ]),
        'GET /projects/flat/purchase-list': { orders },
        'POST /projects/flat/purchases': purchaseResult,
      },
    },
  );
  await screen.findByText('Ruzafa flat');
  const listPurchases = () =>
    result.requests
      .filter(({ route }) => route.endsWith('/purchases'))
      .map(({ body }) => body);
  return { ...result, listPurchases };
}

/** Also waits for the validation that a toggle starts. */
async function toggleProduct(name: RegExp) {
  const checkbox = await screen.findByRole('checkbox', { name });
  await act(async () => fireEvent.press(checkbox));
}

test('an empty list says where its products come from', async () => {
  await renderList([]);

  expect(await screen.findByText('Nothing to buy yet')).toBeOnTheScreen();
});

test('an order that is fully purchased goes last', async () => {
  const completeOrder = {
    ...ORDER,
    supplierId: 'mirta',
    supplierName: 'Azulejos Mirta',
    items: [PURCHASED_TRIM],
  };
  await renderList([completeOrder, ORDER]);

  const [firstSupplier] = await screen.findAllByText(/Mirta|Alcor/);

  expect(firstSupplier).toHaveTextContent('Cerámica Alcor');
});

test('the shared order lists what is left to buy, and no price', async () => {
  const { services } = await renderList();

  await pressButton('Share the order for Cerámica Alcor');

  const expectedLines = [
    'Order from Reformas Albiol for Ruzafa flat',
    'Delivery address: C. de Cádiz 42',
    '',
    'Cerámica Alcor',
    '• 8.8 m² · Porcelain tile (Ref. 00123)',
    '• 8.8 kg · Grout (Ref. G1)',
    'Conditions: Free delivery.',
  ];
  await waitFor(() =>
    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expectedLines.join('\n'),
    ),
  );
});

test('the suggested amount follows the selected products', async () => {
  await renderList();
  await pressButton('Mark as purchased');

  await toggleProduct(/Grout/);

  await waitFor(() =>
    expect(screen.getByLabelText('Amount paid, with VAT')).toHaveDisplayValue(
      '425.92',
    ),
  );
});

test('the expense is recorded at the typed amount, whatever the selection', async () => {
  const { listPurchases } = await renderList();
  await pressButton('Mark as purchased');

  fireEvent.changeText(
    await screen.findByLabelText('Amount paid, with VAT'),
    '363',
  );
  await toggleProduct(/Grout/);
  await pressButton('Record expense');

  await screen.findByText('Expense recorded in Money');
  expect(listPurchases()).toMatchObject([
    {
      amount: '363.00',
      vatAmount: '63.00',
      items: [{ productId: 'tile', qty: '8.800' }],
    },
  ]);
});

test('a second attempt carries the ID of the first', async () => {
  const { listPurchases } = await renderList(
    [ORDER],
    new StubFailure(503, { message: 'Unavailable.' }),
  );
  await pressButton('Mark as purchased');

  await pressButton('Record expense');
  await screen.findByText('Unavailable.');
  await pressButton('Record expense');

  await waitFor(() => expect(listPurchases()).toHaveLength(2));
  expect(new Set(listPurchases().map(({ id }) => id)).size).toBe(1);
});
