import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import type { Product } from '../api';
import { ProductPicker } from '../components/ProductPicker';
import { CATALOGUE_ROUTES, TAP, TILE, TILE_DETAIL } from './fixtures';

async function renderPicker(onDone = jest.fn()) {
  await renderScreen(
    <ProductPicker title="Add" onDone={onDone} onClose={jest.fn()} />,
    { routes: { ...CATALOGUE_ROUTES, 'GET /products/tile': TILE_DETAIL } },
  );
  return onDone;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function addProduct(product: Product, qty: string) {
  await pressButton(`Add ${product.name}`);
  const sheet = within(await screen.findByLabelText(product.name));
  fireEvent.changeText(sheet.getByLabelText('Quantity'), qty);
  fireEvent.press(sheet.getByText('Add'));
}

test('several products are handed over with their quantities', async () => {
  const onDone = await renderPicker();
  await addProduct(TILE, '8,8');
  await screen.findByText('8.8 m²');
  await addProduct(TAP, '2');

  await pressButton('Done · 2 products added');

  await waitFor(() =>
    expect(onDone).toHaveBeenCalledWith([
      { product: TILE, qty: '8.800' },
      { product: TAP, qty: '2.000' },
    ]),
  );
});

test('the selection is priced at the discounted price', async () => {
  await renderPicker();

  await addProduct(TILE, '8.8');

  expect(
    await screen.findByText('Review selection · €352.00'),
  ).toBeOnTheScreen();
});

test('a quantity of 0 is refused', async () => {
  await renderPicker();

  await addProduct(TILE, '0');

  expect(await screen.findByText('Must be more than 0.')).toBeOnTheScreen();
});

test('a selected product can be removed', async () => {
  await renderPicker();
  await addProduct(TILE, '1');

  await pressButton(`Change the quantity of ${TILE.name}`);
  await pressButton('Remove');

  expect(screen.queryByText(/^Done/)).not.toBeOnTheScreen();
});

test('a failed save keeps the selection', async () => {
  await renderPicker(jest.fn().mockRejectedValue(new Error('Disk full')));
  await addProduct(TILE, '3');

  await pressButton('Done · 1 product added');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByText('3 m²')).toBeOnTheScreen();
});

test("a product's specs open inside the picker", async () => {
  await renderPicker();
  await pressButton(`Add ${TILE.name}`);

  await pressButton('See photos and specs');

  expect(await screen.findByText('9.5 mm')).toBeOnTheScreen();
});
