import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import { ProductScreen } from '../screens/ProductScreen';
import { TILE, TILE_DETAIL } from './fixtures';

function renderProduct(detail = TILE_DETAIL) {
  const route = { params: { productId: TILE.id } };
  return renderScreen(<ProductScreen route={route} />, {
    routes: { 'GET /products/tile': detail },
  });
}

test.each([
  '9.5 mm',
  'Free delivery.',
  'Laying tile',
  'Save €10.00 · excl. VAT',
])('the detail shows "%s"', async text => {
  await renderProduct();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('"Add to budget" passes the product on', async () => {
  const { onNavigate } = await renderProduct();

  fireEvent.press(await screen.findByText('Add to budget'));

  expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
    name: 'AddToBudget',
    params: { productId: TILE.id },
  });
});

test('a withdrawn product cannot be added', async () => {
  await renderProduct({ ...TILE_DETAIL, isAvailable: false });

  await screen.findByText(/no longer on sale/);

  expect(screen.queryByText('Add to budget')).not.toBeOnTheScreen();
});
