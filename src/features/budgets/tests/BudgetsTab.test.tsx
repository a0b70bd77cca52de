import { screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen } from '@/testing';
import type { Budget } from '../domain/types';
import { BudgetsTab } from '../screens/BudgetsTab';
import { buildBudget, buildLine, PROJECT_ID } from './factories';
import { pressButton } from './renderBudget';

const CONTRACTED_BUDGET = buildBudget([buildLine({ unitCost: '70.00' })], {
  state: 'approved',
  isContracted: true,
});

function buildChangeOrder(state: Budget['state'], unitCost: string | null) {
  return buildBudget([buildLine({ unitPrice: '50.00', unitCost })], {
    id: 'change',
    kind: 'change_order',
    state,
  });
}

function renderTab(budgets: Budget[]) {
  return renderScreen(<BudgetsTab projectId={PROJECT_ID} />, {
    routes: { [`GET /projects/${PROJECT_ID}/budgets`]: createPage(budgets) },
  });
}

test('the approved total includes approved change orders', async () => {
  await renderTab([buildChangeOrder('approved', '40.00'), CONTRACTED_BUDGET]);

  expect(await screen.findByText('€181.50')).toBeOnTheScreen();
});

test('a line without a cost hides the planned profit', async () => {
  await renderTab([buildChangeOrder('approved', null), CONTRACTED_BUDGET]);

  expect(
    await screen.findByText('Planned profit is unknown: 1 line has no cost.'),
  ).toBeOnTheScreen();
});

test('a draft change order is continued instead of starting another', async () => {
  const { onNavigate } = await renderTab([
    buildChangeOrder('draft', null),
    CONTRACTED_BUDGET,
  ]);

  await pressButton('Continue the change order');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.calls[0][0].payload.params.budgetId).toBe('change');
});

test('"New budget" opens a draft that was left empty', async () => {
  const { onNavigate } = await renderTab([buildBudget([], { id: 'empty' })]);
  await screen.findByText('Budget v1');

  await pressButton('New budget');

  expect(onNavigate.mock.calls[0][0].payload.params.budgetId).toBe('empty');
});

test('"New budget" creates a draft beside one that has lines', async () => {
  const { setIsOnline } = await renderTab([buildBudget([buildLine()])]);
  await screen.findByText('Budget v1');
  await setIsOnline(false);

  await pressButton('New budget');

  expect(await screen.findByText('Budget v2')).toBeOnTheScreen();
});
