import vectors from '../../../../testdata/pricing.json';
import {
  applyDiscount,
  calculateLineAmounts,
  calculateMargin,
  roundMoney,
  scaleQuantity,
} from '../arithmetic';

test.each(vectors.lines)('$qty × $unitPrice totals $expectedTotal', line => {
  expect(calculateLineAmounts(line)).toEqual({
    net: line.expectedNet,
    vat: line.expectedVat,
    total: line.expectedTotal,
  });
});

test.each(vectors.discountedPrices)(
  '$listPrice less $discountPct% is $expected',
  ({ listPrice, discountPct, expected }) => {
    expect(applyDiscount(listPrice, discountPct)).toBe(expected);
  },
);

test.each(vectors.templateQuantities)(
  '$qtyPerM2 per m² over $area m² is $expected',
  ({ qtyPerM2, area, expected }) => {
    expect(scaleQuantity(qtyPerM2, area)).toBe(expected);
  },
);

test.each(vectors.margins)(
  'income $income less expenses $expenses leaves $expectedMargin',
  vector => {
    expect(calculateMargin(vector.income, vector.expenses)).toEqual({
      margin: vector.expectedMargin,
      marginPct: vector.expectedMarginPct,
    });
  },
);

test('rounding gives no negative zero', () => {
  expect(roundMoney('-0.001')).toBe('0.00');
});
