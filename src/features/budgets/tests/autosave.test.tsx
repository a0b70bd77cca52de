import { screen, waitFor } from '@testing-library/react-native';
import { StubFailure, type StubRequest } from '@/testing';
import { buildBudget, buildLine } from './factories';
import {
  COMPANY,
  CREATE_ROUTE,
  pressButton,
  renderBudget,
  SAVE_ROUTE,
  saveLine,
  SEND_ROUTE,
} from './renderBudget';

const DRAFT = buildBudget([buildLine()]);

async function setQuantity(qty: string) {
  await pressButton(/^Tiling/);

  await saveLine({ Quantity: qty });
  await screen.findByText(`${qty} × €100.00`);
}

test('edits made offline reach the server as one save', async () => {
  const { setIsOnline, listBodies } = await renderBudget(DRAFT);
  await setIsOnline(false);
  await setQuantity('2');
  await pressButton(/^Tiling/);
  await pressButton('Duplicate line');
  await screen.findByText('Line duplicated');
  expect(screen.getByText(/^Draft · Pending/)).toBeOnTheScreen();

  await setIsOnline(true);

  await screen.findByText(/^Draft · Saved/);
  expect(listBodies(SAVE_ROUTE)).toMatchObject([
    { revision: 1, lines: [{ qty: '2.000' }, { qty: '2.000' }] },
  ]);
});

test('sending is disabled offline', async () => {
  const { setIsOnline } = await renderBudget(DRAFT);

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Send to client' })).toBeDisabled();
});

test('sending waits for the queued save', async () => {
  await renderBudget(DRAFT, { [SAVE_ROUTE]: () => new Promise(() => {}) });
  await setQuantity('2');

  await pressButton('Send to client');

  expect(await screen.findByRole('button', { name: 'Saving…' })).toBeDisabled();
});

test("sending carries the last save's revision", async () => {
  const { listBodies } = await renderBudget(DRAFT);
  await setQuantity('2');

  await pressButton('Send to client');
  await pressButton('Send now');

  await screen.findByText('Budget v1 sent');
  expect(listBodies(SEND_ROUTE)).toEqual([{ revision: 2, validityDays: 30 }]);
});

test('sending asks first for a missing company detail', async () => {
  await renderBudget(DRAFT, { 'GET /company': { ...COMPANY, taxId: null } });

  await pressButton('Send to client');

  expect(await screen.findByLabelText(/Tax ID/)).toBeOnTheScreen();
});

test('sending offers the invite when the project has no member', async () => {
  await renderBudget(DRAFT);

  await pressButton('Send to client');
  await pressButton('Send now');

  expect(
    await screen.findByRole('button', { name: /Create/ }),
  ).toBeOnTheScreen();
});

test.each(['revision_conflict', 'budget_not_draft', 'not_found'])(
  'a save refused with %s becomes a new draft',
  async code => {
    const { listBodies } = await renderBudget(DRAFT, {
      [SAVE_ROUTE]: new StubFailure(409, { code, message: 'Refused' }),
      [CREATE_ROUTE]: ({ body }: StubRequest) => ({ ...DRAFT, id: body.id }),
    });

    await pressButton(/^Tiling/);
    await saveLine({ Quantity: '7' });

    await waitFor(() =>
      expect(listBodies(CREATE_ROUTE)).toMatchObject([
        { lines: [{ qty: '7.000' }] },
      ]),
    );
  },
);

test("an invalid save keeps its lines beside the server's message", async () => {
  const failure = new StubFailure(422, { message: 'The total is too large.' });
  await renderBudget(DRAFT, { [SAVE_ROUTE]: failure });

  await setQuantity('7');

  expect(await screen.findByText('The total is too large.')).toBeOnTheScreen();
  expect(screen.getByTestId('budget-total')).toHaveTextContent('€847.00');
});
