import Big from 'big.js';
import fc from 'fast-check';
import { calculateLineAmounts, sumMoney } from '@/shared/domain/arithmetic';
import type { BudgetLine } from '../api';
import {
  calculateRates,
  previewBudget,
  toBudgetLines,
  toEstimateLines,
} from '../domain/scaling';
import { createAreaSchema } from '../domain/schemas';
import { buildEstimate, buildLine, TOILET_LINE } from './factories';

const { lines } = buildEstimate();

function convertBudgetLine(fields: Partial<BudgetLine>, area = '8') {
  const budgetLines = toBudgetLines([buildLine()], '1', '21');
  return toEstimateLines(
    budgetLines.map(line => ({ ...line, ...fields })),
    area,
  );
}

const generateDecimal = (max: number, scale: number) =>
  fc
    .integer({ min: 1, max: max * scale })
    .map(value => Big(value).div(scale).toFixed());

test('a scaled line grows with the area and a fixed one does not', () => {
  expect(toBudgetLines(lines, '8', '21').map(line => line.qty)).toEqual([
    '8.80',
    '1.000',
  ]);
});

test('applying an estimate twice gives lines with different IDs', () => {
  const budgetLines = [
    ...toBudgetLines(lines, '8', '21'),
    ...toBudgetLines(lines, '8', '21'),
  ];

  expect(new Set(budgetLines.map(line => line.id)).size).toBe(4);
});

test('the preview equals the total of the lines that are added', () => {
  const generateLine = fc
    .record({
      qtyPerM2: generateDecimal(5, 1000),
      unitPrice: generateDecimal(500, 100),
    })
    .map(buildLine);
  fc.assert(
    fc.property(
      fc.array(generateLine),
      generateDecimal(10_000, 100),
      (randomLines, area) => {
        const totals = toBudgetLines(randomLines, area, '9.5').map(
          line => calculateLineAmounts(line).total,
        );
        expect(previewBudget(randomLines, area, '9.5').total).toBe(
          sumMoney(totals),
        );
      },
    ),
    { seed: 1 },
  );
});

test('the rates separate the amount per m² from the fixed amount', () => {
  expect(calculateRates(lines)).toEqual({
    amountPerM2: '44.00',
    fixedAmount: '310.00',
  });
});

test.each([
  [
    'a measured line is divided by the area',
    { qty: '8.800' },
    { qtyPerM2: '1.100', fixedQty: null },
  ],
  [
    'a counted line stays fixed',
    { unit: 'ud', qty: '3.000' },
    { qtyPerM2: null, fixedQty: '3.000' },
  ],
  [
    'a quantity that rounds to 0 per m² stays fixed',
    { qty: '0.003' },
    { qtyPerM2: null, fixedQty: '0.003' },
  ],
  [
    'a discount is folded into the price',
    { discountPct: '10.00' },
    { unitPrice: '36.00' },
  ],
] as const)('saving as an estimate: %s', (_title, fields, expected) => {
  expect(convertBudgetLine(fields)).toMatchObject([expected]);
});

test('saving as an estimate leaves out deductions', () => {
  expect(convertBudgetLine({ qty: '-1.000' })).toEqual([]);
});

test.each([
  ['0', false],
  ['-8', false],
  ['0,01', true],
  ['10000', true],
  ['10000.01', false],
  ['eight', false],
])('the area %s is accepted: %s', (text, expected) => {
  expect(createAreaSchema([TOILET_LINE]).safeParse(text).success).toBe(
    expected,
  );
});

test('an area at which a quantity overflows a budget line is refused', () => {
  const areaSchema = createAreaSchema([buildLine({ qtyPerM2: '100.000' })]);

  expect(areaSchema.safeParse('10000').success).toBe(false);
});
