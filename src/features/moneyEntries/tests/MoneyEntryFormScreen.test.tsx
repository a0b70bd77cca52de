import { fireEvent, screen } from '@testing-library/react-native';
import { createPage } from '@/testing';
import { buildExpense, buildIncome, buildRoutes } from './fixtures';
import { AMOUNT_LABEL, renderEntryForm, submitAmount } from './renderEntryForm';

const CONTRACT_ROUTES = {
  'GET /projects/ruzafa/contract': { id: 'contract' },
};

function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

test("an amount alone saves materials at the company's VAT to the project in progress", async () => {
  const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

  submitAmount('110,55');

  expect(await waitForRequest()).toMatchObject({
    amount: '110.55',
    vatAmount: '10.05',
    category: 'materials',
  });
});

test('labour has no VAT by default', async () => {
  const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

  selectOption('Labour');
  submitAmount('110');

  expect(await waitForRequest()).toMatchObject({ vatAmount: '0.00' });
});

test('a chosen VAT rate survives a change of category', async () => {
  const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

  selectOption('21%');
  selectOption('Labour');
  submitAmount('121');

  expect(await waitForRequest()).toMatchObject({ vatAmount: '21.00' });
});

test('a refund is sent with negative amounts', async () => {
  const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

  fireEvent(screen.getByLabelText('This is a refund'), 'valueChange', true);
  submitAmount('110');

  expect(await waitForRequest()).toMatchObject({
    amount: '-110.00',
    vatAmount: '-10.00',
  });
});

test('VAT above the amount shows an error and keeps the input', async () => {
  await renderEntryForm({ kind: 'expense' });

  selectOption('Exact amount');
  fireEvent.changeText(screen.getByLabelText('VAT amount'), '60');
  submitAmount('50');

  expect(
    await screen.findByText('The VAT cannot be more than the amount.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('50');
});

test('deleting an entry asks first', async () => {
  const { waitForRequest } = await renderEntryForm(
    { kind: 'expense', projectId: 'ruzafa', entryId: 'tiles' },
    buildRoutes([buildExpense({ id: 'tiles' })]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete entry' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await waitForRequest('DELETE /money-entries/tiles')).toEqual({});
});

test('a client payment under a contract leads to Record payment', async () => {
  const { onNavigate } = await renderEntryForm(
    { kind: 'income', projectId: 'ruzafa' },
    CONTRACT_ROUTES,
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Record payment' }),
  );

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'RecordPayment',
    params: { projectId: 'ruzafa' },
  });
});

test('other income under a contract is an ordinary entry', async () => {
  const { waitForRequest } = await renderEntryForm(
    { kind: 'income', projectId: 'ruzafa' },
    CONTRACT_ROUTES,
  );
  await screen.findByText('This project has a contract');

  selectOption('Other');
  submitAmount('40');

  expect(await waitForRequest()).toMatchObject({ category: 'other' });
});

test('a client payment from before the contract stays editable', async () => {
  const { waitForRequest } = await renderEntryForm(
    { kind: 'income', projectId: 'ruzafa', entryId: 'deposit' },
    { ...buildRoutes([buildIncome({ id: 'deposit' })]), ...CONTRACT_ROUTES },
  );

  submitAmount('250');

  expect(await waitForRequest('PUT /money-entries/deposit')).toMatchObject({
    amount: '250.00',
  });
});

test('without an open project, no contract is requested', async () => {
  const { requests } = await renderEntryForm(
    { kind: 'expense' },
    { 'GET /projects': createPage([]) },
  );

  expect(requests.filter(({ route }) => route.endsWith('/contract'))).toEqual(
    [],
  );
});
