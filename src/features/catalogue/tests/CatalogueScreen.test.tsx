import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen, type StubRoutes } from '@/testing';
import { CatalogueScreen } from '../screens/CatalogueScreen';
import { CATALOGUE_ROUTES, TAP, TILE } from './fixtures';

function renderCatalogue(routes: StubRoutes = {}) {
  return renderScreen(<CatalogueScreen />, {
    routes: { ...CATALOGUE_ROUTES, ...routes },
  });
}

async function typeSearch(text: string) {
  await screen.findByText(TILE.name);
  const field = await screen.findByPlaceholderText('Search 24,000 products');
  fireEvent.changeText(field, text);
}

async function expectOnlyTap() {
  await waitFor(() =>
    expect(screen.queryByText(TILE.name)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(TAP.name)).toBeOnTheScreen();
}

test('a card shows the supplier, both prices and the discount', async () => {
  await renderCatalogue();

  const card = await screen.findByRole('button', { name: /^Cerámica Alcor/ });

  expect(card).toHaveTextContent(/€50\.00€40\.00\/m²−20%/);
});

test('typing narrows the products', async () => {
  await renderCatalogue();

  await typeSearch('tap');

  await expectOnlyTap();
});

test('a category narrows the products', async () => {
  await renderCatalogue();
  await screen.findByText(TILE.name);

  fireEvent.press(await screen.findByText('Taps'));

  await expectOnlyTap();
});

test('the supplier filter narrows the products', async () => {
  await renderCatalogue();
  await screen.findByText(TILE.name);

  fireEvent.press(screen.getByText('Supplier'));
  fireEvent.press(await screen.findByText('Mirta'));

  await expectOnlyTap();
});

test('a corrected query is shown', async () => {
  const page = { ...createPage([TILE]), correctedQuery: 'tile' };

  await renderCatalogue({ 'GET /products': page });

  expect(
    await screen.findByText('Showing results for “tile”'),
  ).toBeOnTheScreen();
});

test('a new search offline does not show the previous results', async () => {
  const { setIsOnline } = await renderCatalogue();
  await screen.findByText('Taps');
  await setIsOnline(false);

  await typeSearch('tap');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('an empty catalogue says so', async () => {
  await renderCatalogue({ 'GET /products': createPage([]) });

  expect(await screen.findByText('The catalogue is empty')).toBeOnTheScreen();
});
