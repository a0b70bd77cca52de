import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CATALOGUE_ROUTES, TILE } from '@/features/catalogue/tests/fixtures';
import { createPage, renderScreen } from '@/testing';
import type { Estimate } from '../api';
import { EstimateEditorScreen } from '../screens/EstimateEditorScreen';
import { EstimateProductsScreen } from '../screens/EstimateProductsScreen';
import { EstimatesScreen } from '../screens/EstimatesScreen';
import { buildEstimate } from './factories';

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

function renderList(estimates: Estimate[]) {
  return renderScreen(<EstimatesScreen />, {
    routes: { 'GET /estimates': createPage(estimates) },
  });
}

/** Offline once loaded, so that the screen shows exactly what the queue holds. */
async function renderEditor(estimate = buildEstimate()) {
  const { setIsOnline } = await renderScreen(
    <EstimateEditorScreen route={{ params: { estimateId: estimate.id } }} />,
    {
      routes: { 'GET /estimates': createPage([estimate]) },
    },
  );
  await screen.findByText(estimate.name);
  await setIsOnline(false);
}

test('a starter estimate is labelled as an example', async () => {
  await renderList([buildEstimate({ isExample: true })]);

  expect(await screen.findByText('Example')).toBeOnTheScreen();
});

test('an estimate created offline is listed as pending', async () => {
  const { setIsOnline } = await renderList([]);
  await screen.findByText('Quote a job in a minute');
  await setIsOnline(false);

  await pressButton('New estimate');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Terrace');
  await pressButton('Create estimate');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a fixed line adds to the fixed amount', async () => {
  await renderEditor();

  await pressButton('Free line');
  fireEvent.changeText(await screen.findByLabelText('Description'), 'Skip');
  fireEvent.press(screen.getByRole('radio', { name: 'Same at any area' }));
  fireEvent.changeText(screen.getByLabelText('Unit price'), '220,50');
  await pressButton('Save line');

  expect(await screen.findByText('€530.50')).toBeOnTheScreen();
});

test('editing an example removes its notice', async () => {
  await renderEditor(buildEstimate({ isExample: true }));
  const notice = screen.getByText(/only an example/);

  fireEvent.press(screen.getByText('Toilet'));
  fireEvent.changeText(await screen.findByLabelText('Unit price'), '400');
  await pressButton('Save line');

  await waitFor(() => expect(notice).not.toBeOnTheScreen());
});

test('a deleted line comes back with undo', async () => {
  await renderEditor();
  fireEvent.press(screen.getByText('Toilet'));
  await pressButton('Delete line');
  await waitFor(() =>
    expect(screen.queryByText('Toilet')).not.toBeOnTheScreen(),
  );

  await pressButton('Undo');

  expect(await screen.findByText('Toilet')).toBeOnTheScreen();
});

test('a product sold by the m² is saved as a quantity per m²', async () => {
  const estimate = buildEstimate({ lines: [] });
  const saveRoute = `PUT /estimates/${estimate.id}`;
  const { requests } = await renderScreen(
    <EstimateProductsScreen route={{ params: { estimateId: estimate.id } }} />,
    {
      routes: {
        ...CATALOGUE_ROUTES,
        'GET /estimates': createPage([estimate]),
        [saveRoute]: estimate,
      },
    },
  );

  await pressButton(`Add ${TILE.name}`);
  await pressButton('Add');
  await pressButton('Done · 1 product added');

  await waitFor(() =>
    expect(
      requests.find(({ route }) => route === saveRoute)?.body.lines,
    ).toMatchObject([{ productId: TILE.id, qtyPerM2: '1.000' }]),
  );
});
