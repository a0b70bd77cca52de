import { screen } from '@testing-library/react-native';
import { BudgetPreviewScreen } from '../screens/BudgetPreviewScreen';
import { buildBudget, buildProductLine } from './factories';
import { COMPANY, renderWithBudget, ROUTE } from './renderBudget';

async function renderPreview() {
  await renderWithBudget(
    <BudgetPreviewScreen route={ROUTE} />,
    buildBudget([buildProductLine({ unitCost: '31.17' })]),
  );
  await screen.findByText('Porcelain tile');
}

test("a draft's preview has the company's current terms", async () => {
  await renderPreview();

  expect(screen.getByText(COMPANY.terms)).toBeOnTheScreen();
});

test('the preview shows no cost, profit or supplier', async () => {
  await renderPreview();

  expect(screen.queryByText(/31\.17|Profit €|Alcor/)).not.toBeOnTheScreen();
});
