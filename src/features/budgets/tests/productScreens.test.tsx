import { screen, waitFor } from '@testing-library/react-native';
import {
  CATALOGUE_ROUTES,
  TILE,
  TILE_DETAIL,
} from '@/features/catalogue/tests/fixtures';
import { AddToBudgetScreen } from '../screens/AddToBudgetScreen';
import { BudgetProductPickerScreen } from '../screens/BudgetProductPickerScreen';
import { BUDGET_ID, buildBudget } from './factories';
import { pressButton, renderWithBudget, SAVE_ROUTE } from './renderBudget';

test("a picked product takes the editor's chapter and VAT rate", async () => {
  const lineDefaults = { chapter: 'Tiling', vatPct: '10.00' };
  const params = { budgetId: BUDGET_ID, ...lineDefaults };
  const { listBodies } = await renderWithBudget(
    <BudgetProductPickerScreen route={{ params }} />,
    buildBudget([]),
    CATALOGUE_ROUTES,
  );
  await screen.findByText('Budget v1 · Tiling');

  await pressButton(`Add ${TILE.name}`);
  await pressButton('Add');
  await pressButton(/^Done/);

  await waitFor(() =>
    expect(listBodies(SAVE_ROUTE)[0]?.lines).toMatchObject([
      { productId: TILE.id, ...lineDefaults },
    ]),
  );
});

test("a product joins the chosen project's draft at its discounted price", async () => {
  const { listBodies } = await renderWithBudget(
    <AddToBudgetScreen route={{ params: { productId: TILE.id } }} />,
    buildBudget([]),
    { 'GET /products/tile': TILE_DETAIL },
  );

  await pressButton(/Ruzafa flat/);
  await pressButton('Add to budget');

  await waitFor(() =>
    expect(listBodies(SAVE_ROUTE)[0]?.lines).toMatchObject([
      { productId: TILE.id, unitPrice: '40.00' },
    ]),
  );
});
