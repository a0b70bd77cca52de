import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '@/testing';
import * as labels from '../labels';
import {
  BUDGET_ID,
  buildBudget,
  buildLine,
  buildProductLine,
} from './factories';
import {
  chooseMenuAction,
  pressButton,
  renderBudget,
  SAVE_ROUTE,
  saveLine,
} from './renderBudget';

function waitForTotal(total: string) {
  return waitFor(() =>
    expect(screen.getByTestId('budget-total')).toHaveTextContent(total),
  );
}

test('a price takes a comma as its decimal mark', async () => {
  await renderBudget(buildBudget([]));

  await pressButton('Free line');
  await saveLine({ Description: 'Grout', 'Unit price': '21,50' });

  await waitForTotal('€26.02');
});

test('a price with three decimals is refused and the input stays', async () => {
  await renderBudget(buildBudget([]));

  await pressButton('Free line');
  await saveLine({ Description: 'Grout', 'Unit price': '1.234' });

  expect(await screen.findByText('Use at most 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Grout');
});

test('a suggestion fills in the last price', async () => {
  const suggestion = {
    description: 'Demolición',
    unit: 'm2',
    unitPrice: '14.00',
    unitCost: null,
  };
  await renderBudget(buildBudget([]), {
    'GET /budget-line-suggestions': createPage([suggestion]),
  });
  await pressButton('Free line');

  fireEvent(await screen.findByLabelText('Description'), 'change', {
    nativeEvent: { text: 'demolicio' },
  });
  await pressButton(/Demolición/);

  await waitFor(() =>
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('14.00'),
  );
});

test('a line can be duplicated', async () => {
  await renderBudget(buildBudget([buildLine()]));

  await pressButton(/Tiling/);
  await pressButton('Duplicate line');

  await waitForTotal('€242.00');
});

test('deleting a line can be undone', async () => {
  await renderBudget(buildBudget([buildLine()]));
  await pressButton(/Tiling/);
  await pressButton('Delete line');
  await waitForTotal('€0.00');

  await pressButton('Undo');

  await waitForTotal('€121.00');
});

test('two quick moves both apply', async () => {
  const { listBodies } = await renderBudget(
    buildBudget(['A', 'B', 'C'].map(description => buildLine({ description }))),
  );
  await chooseMenuAction('Reorder and rename');

  const button = await screen.findByRole('button', { name: 'Move A down' });
  fireEvent.press(button);
  fireEvent.press(button);

  const expectedLines = ['B', 'C', 'A'].map(description => ({ description }));
  await waitFor(() =>
    expect(listBodies(SAVE_ROUTE).at(-1)?.lines).toMatchObject(expectedLines),
  );
});

test('markup shows in the private profit', async () => {
  await renderBudget(buildBudget([buildProductLine()]));

  await chooseMenuAction('Apply markup');
  await screen.findByText('Markup on cost');
  await pressButton('Apply markup');

  await waitForTotal('€60.50');
  expect(screen.getAllByText('Profit €10.00 · 20.0%')[0]).toBeOnTheScreen();
});

test('a draft priced at cost leads to the markup', async () => {
  await renderBudget(buildBudget([buildProductLine()]));

  await pressButton('Prices equal your cost. Add a markup.');

  expect(await screen.findByText('Markup on cost')).toBeOnTheScreen();
});

test('10% VAT for all lines warns of materials above 40%', async () => {
  await renderBudget(
    buildBudget([buildProductLine({ qty: '3' }), buildLine()]),
  );

  await chooseMenuAction('VAT for all lines');
  fireEvent.press(await screen.findByRole('radio', { name: '10%' }));
  await pressButton('Apply to 2 lines');

  await waitForTotal('€242.00');
  expect(
    screen.getAllByText(/cost 54.6% of the subtotal. Above 40%/)[0],
  ).toBeOnTheScreen();
});

test('a moved catalogue price can be adopted', async () => {
  await renderBudget(buildBudget([buildProductLine({}, '60.00')]));

  await pressButton('1 catalogue price has changed');
  await pressButton('Update prices');

  await waitForTotal('€58.08');
});

test('deleting a draft asks first', async () => {
  const deleteRoute = `DELETE /budgets/${BUDGET_ID}`;
  const { listBodies } = await renderBudget(buildBudget([]), {
    [deleteRoute]: () => undefined,
  });

  await chooseMenuAction('Delete draft');
  await screen.findByText('Delete this draft?');
  expect(listBodies(deleteRoute)).toHaveLength(0);
  await pressButton('Delete');

  await waitFor(() => expect(listBodies(deleteRoute)).toHaveLength(1));
});

test('a change order can deduct a line', async () => {
  await renderBudget(buildBudget([buildLine()], { kind: 'change_order' }));

  await pressButton(/Tiling/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Deduction' }));
  await saveLine({});

  await waitForTotal('−€121.00');
});

test('line 1,001 is refused and its input stays', async () => {
  await renderBudget(
    buildBudget(
      Array.from({ length: 1000 }, (_, index) =>
        buildLine({ chapter: index ? 'B' : 'A' }),
      ),
    ),
  );

  await pressButton('Free line');
  await saveLine({ Description: 'Grout', 'Unit price': '1' });

  expect(
    await screen.findByText('A budget takes up to 1,000 lines.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Grout');
});

test('editing one of 500 lines renders only that row and its chapter', async () => {
  const lines = Array.from({ length: 500 }, (_, index) =>
    buildLine({
      description: `Line ${index};`,
      chapter: `Chapter ${Math.floor(index / 5)}`,
    }),
  );
  const { listBodies } = await renderBudget(buildBudget(lines));
  await pressButton(/Line 2;/);
  // Every render of a line's row describes its price, and of a chapter's row its line count.
  const describeLinePrice = jest.spyOn(labels, 'describeLinePrice');
  const describeLineCount = jest.spyOn(labels, 'describeLineCount');

  await saveLine({ Quantity: '2' });
  await waitFor(() => expect(listBodies(SAVE_ROUTE)).toHaveLength(1));
  await screen.findByText(/^Draft · Saved/);

  const renderedLines = describeLinePrice.mock.calls.map(
    ([line]) => line.description,
  );
  expect(new Set(renderedLines)).toEqual(new Set(['Line 2;']));
  expect(describeLineCount).toHaveBeenCalledTimes(1);
});
