import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, renderScreen, StubFailure } from '@/testing';
import type { Supplier } from '../api';
import { OperatorSuppliersScreen } from '../screens/OperatorSuppliersScreen';

const SUPPLIER: Supplier = {
  id: 'alcor',
  name: 'Cerámica Alcor',
  conditions: 'Free delivery.',
  defaultDiscountPct: '20.00',
  active: true,
  productCount: 12,
  maxDiscountPct: '25.00',
};

async function openSupplierForm(response: object = SUPPLIER) {
  const saveSupplier = jest.fn(_request => response);
  await renderScreen(<OperatorSuppliersScreen />, {
    audience: 'operator',
    routes: {
      'GET /operator/suppliers': createPage([SUPPLIER]),
      'PUT /operator/suppliers/alcor': saveSupplier,
    },
  });
  fireEvent.press(await screen.findByText(SUPPLIER.name));
  await screen.findByText('Edit supplier');
  return saveSupplier;
}

test('a discount typed with a comma is saved', async () => {
  const saveSupplier = await openSupplierForm();

  fireEvent.changeText(screen.getByLabelText('Default discount'), '12,5');
  fireEvent.press(screen.getByText('Save supplier'));

  await screen.findByText('Supplier saved');
  expect(saveSupplier.mock.calls[0]?.[0].body.defaultDiscountPct).toBe('12.50');
});

test('deactivating asks first', async () => {
  const saveSupplier = await openSupplierForm();

  fireEvent(screen.getByLabelText('Active'), 'valueChange', false);
  fireEvent.press(screen.getByText('Save supplier'));

  await screen.findByText('Deactivate Cerámica Alcor?');
  expect(saveSupplier).not.toHaveBeenCalled();
});

test('a name in use is shown at its field', async () => {
  const name = 'Another supplier has this name.';
  await openSupplierForm(new StubFailure(422, { fieldErrors: { name } }));

  fireEvent.press(screen.getByText('Save supplier'));

  expect(await screen.findByText(name)).toBeOnTheScreen();
});
