import { extractVat } from '@/shared/domain/includedVat';
import { calculateTotals, sortEntries, sumByCategory } from '../domain/entries';
import { entryFormSchema, toFormValues } from '../domain/entryForm';
import { calculateForecast } from '../domain/forecast';
import { listVatPcts } from '../domain/vat';
import { buildExpense, buildIncome, buildPlan } from './fixtures';

describe('calculateTotals', () => {
  test('sums cents exactly', () => {
    const entries = ['0.10', '0.20'].map(amount => buildIncome({ amount }));

    expect(calculateTotals(entries).income).toBe('0.30');
  });

  test('gives the margin with and without VAT', () => {
    const entries = [
      buildIncome({ amount: '1210.00', vatAmount: '210.00' }),
      buildExpense({ amount: '800.00' }),
    ];

    expect(calculateTotals(entries)).toMatchObject({
      margin: '410.00',
      marginPct: '33.9',
      netMargin: '200.00',
      netMarginPct: '20.0',
    });
  });

  test('gives no percentage when refunds cancel the income', () => {
    const entries = ['50.00', '-50.00'].map(amount => buildIncome({ amount }));

    expect(calculateTotals(entries).marginPct).toBeNull();
  });
});

test('sortEntries orders by date and then by creation time, latest first', () => {
  const entries = [
    buildExpense({ id: 'c', date: '2026-03-11' }),
    buildExpense({ id: 'b', createdAt: '2026-03-12T10:00:00Z' }),
    buildExpense({ id: 'a', createdAt: '2026-03-12T10:00:00.500Z' }),
  ];

  expect(sortEntries(entries).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('sumByCategory nets refunds and leaves out income', () => {
  const entries = [
    buildExpense({ amount: '150.00' }),
    buildExpense({ amount: '-50.00' }),
    buildExpense({ amount: '300.00', category: 'labour' }),
    buildIncome({ category: 'other' }),
  ];

  expect(sumByCategory(entries)).toEqual([
    { category: 'labour', amount: '300.00', sharePct: 75 },
    { category: 'materials', amount: '100.00', sharePct: 25 },
  ]);
});

describe('calculateForecast', () => {
  test('uses the planned cost while the actual cost is lower', () => {
    const entries = [buildExpense({ amount: '423.50', vatAmount: '73.50' })];

    expect(calculateForecast(buildPlan(), entries)).toEqual({
      actualCost: '350.00',
      spentPct: 50,
      overrun: null,
      profit: '300.00',
    });
  });

  test('uses the actual cost once it is higher', () => {
    const entries = [buildExpense({ amount: '1100.00' })];

    expect(calculateForecast(buildPlan(), entries)).toMatchObject({
      overrun: '400.00',
      profit: '-100.00',
    });
  });

  test('gives no profit while a line has no cost', () => {
    const plan = buildPlan({ uncostedLineCount: 1 });

    expect(calculateForecast(plan, []).profit).toBeNull();
  });
});

test.each([
  ['121.00', '21', '21.00'],
  ['186.34', '21', '32.34'],
  ['100.00', '9.5', '8.68'],
  ['-0.06', '10', '-0.01'],
  ['80.00', '0', '0.00'],
])('%s at %s%% includes %s of VAT', (amount, vatPct, expectedVat) => {
  expect(extractVat(amount, vatPct)).toBe(expectedVat);
});

test.each([
  ['21.00', ['21', '10', '0']],
  ['9.50', ['21', '10', '9.5', '0']],
])('the rates for a company at %s%% are %j', (vatPct, expectedRates) => {
  expect(listVatPcts(vatPct)).toEqual(expectedRates);
});

test.each([
  ['121.00', '21.00'],
  ['-110.00', '-10.00'],
  ['100.00', '13.37'],
])('the form keeps an entry of %s with %s of VAT', (amount, vatAmount) => {
  const entry = buildExpense({ amount, vatAmount });

  const fields = entryFormSchema.parse(toFormValues(entry, ['21', '10']));

  expect(fields).toMatchObject({ amount, vatAmount });
});
