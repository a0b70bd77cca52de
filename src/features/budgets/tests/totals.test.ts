import {
  calculateMaterialsSharePct,
  calculateProfit,
  calculateTotals,
} from '../domain/totals';
import { buildLine, buildProductLine } from './factories';

test('each line is rounded before the lines are summed', () => {
  const lines = [1, 2].map(() => buildLine({ unitPrice: '21.50' }));

  expect(calculateTotals(lines)).toMatchObject({
    subtotal: '43.00',
    vatTotal: '9.04',
    total: '52.04',
  });
});

test('each VAT rate has its own total, highest rate first', () => {
  const lines = ['10.00', '21.00', '10'].map(vatPct => buildLine({ vatPct }));

  expect(calculateTotals(lines).vatRates).toEqual([
    { vatPct: 21, base: '100.00', vat: '21.00' },
    { vatPct: 10, base: '200.00', vat: '20.00' },
  ]);
});

test('a deducted line lowers the total', () => {
  expect(calculateTotals([buildLine(), buildLine({ qty: '-2' })]).total).toBe(
    '-121.00',
  );
});

test('a line without a cost is counted but adds no profit', () => {
  expect(
    calculateProfit([buildLine({ unitCost: '74.00' }), buildLine()]),
  ).toEqual({
    profit: '26.00',
    profitPct: '26.0',
    plannedCost: '74.00',
    uncostedLineCount: 1,
  });
});

test.each([
  ['60.00', 40],
  ['59.99', 40.1],
])(
  'beside work of %s, materials of 40.00 have a share of %d',
  (unitPrice, expectedPct) => {
    const lines = [
      buildProductLine({ vatPct: '10.00' }),
      buildLine({ unitPrice }),
    ];

    expect(calculateMaterialsSharePct(lines)).toBe(expectedPct);
  },
);

test('there is no materials share without the reduced rate', () => {
  expect(calculateMaterialsSharePct([buildProductLine()])).toBeNull();
});
