import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, StubFailure, type StubRoutes } from '@/testing';
import { MoneyTab } from '../components/MoneyTab';
import type { MoneyEntry } from '../domain/entries';
import { MoneyEntryFormScreen } from '../screens/MoneyEntryFormScreen';
import {
  buildExpense,
  buildIncome,
  buildPlan,
  buildRoutes,
  ENTRIES_PATH,
} from './fixtures';

const NEW_EXPENSE = { kind: 'expense', projectId: 'ruzafa' } as const;

function renderMoney(entries: MoneyEntry[], routes: StubRoutes = {}) {
  return renderScreen(<MoneyTab projectId="ruzafa" />, {
    routes: { ...buildRoutes(entries), ...routes },
  });
}

async function addExpenseOffline(routes: StubRoutes) {
  const { setIsOnline } = await renderScreen(
    <>
      <MoneyTab projectId="ruzafa" />
      <MoneyEntryFormScreen route={{ params: NEW_EXPENSE }} />
    </>,
    { routes },
  );
  const amountField = await screen.findByLabelText('Amount, VAT included');
  await setIsOnline(false);
  fireEvent.changeText(amountField, '500');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Pending');
  return { setIsOnline };
}

test('a project without income shows a dash for the percentage', async () => {
  await renderMoney([buildExpense()]);

  expect(await screen.findByText('—')).toBeOnTheScreen();
});

test('a pending entry counts in the totals', async () => {
  await addExpenseOffline(buildRoutes([buildIncome({ amount: '2000.00' })]));

  expect(screen.getByText('75.0%')).toBeOnTheScreen();
});

test('a refused entry stays in the list and leaves the totals', async () => {
  const { setIsOnline } = await addExpenseOffline({
    ...buildRoutes([buildIncome({ amount: '2000.00' })]),
    [`POST ${ENTRIES_PATH}`]: new StubFailure(422, { message: 'Refused.' }),
  });

  await setIsOnline(true);

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('100.0%')).toBeOnTheScreen();
});

test("pending entries are not totalled without the server's list", async () => {
  const failure = new StubFailure(503, {});

  await addExpenseOffline({
    ...buildRoutes(),
    [`GET ${ENTRIES_PATH}`]: failure,
  });

  expect(screen.queryByText('Project margin')).not.toBeOnTheScreen();
});

test('the Expenses filter shows spending by category and hides income', async () => {
  await renderMoney([buildExpense(), buildIncome({ note: 'Deposit' })]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Expenses' }));

  expect(screen.getByText('Spending by category')).toBeOnTheScreen();
  expect(screen.queryByText('Deposit')).not.toBeOnTheScreen();
});

test('lines without a cost replace the forecast with the reason', async () => {
  const plan = buildPlan({ uncostedLineCount: 2 });

  await renderMoney([], { 'GET /projects/ruzafa/cost-plan': plan });

  expect(
    await screen.findByText('No forecast profit: 2 budget lines have no cost.'),
  ).toBeOnTheScreen();
});

test("a milestone's entry opens the milestone instead of the form", async () => {
  const entry = buildIncome({ note: 'On signing', milestoneId: 'signing' });
  const { onNavigate } = await renderMoney([entry]);

  fireEvent.press(await screen.findByText('On signing'));

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'Milestone',
    params: { milestoneId: 'signing' },
  });
});
