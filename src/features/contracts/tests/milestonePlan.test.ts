import { calculatePlan, type PlanRow } from '../domain/milestonePlan';

function buildRows(...values: string[]): PlanRow[] {
  return values.map(value => ({
    milestoneId: null,
    title: 'Stage',
    value,
    isLocked: false,
  }));
}

test.each([
  [['400', '500'], '100.00'],
  [['400', '600,01'], '-0.01'],
  [['400', ''], '600.00'],
  [['400', 'abc'], '600.00'],
  [['999.9', '0.1'], '0.00'],
])('amounts %j differ from 1000 by %s', (values, difference) => {
  expect(
    calculatePlan('1000.00', 'amounts', buildRows(...values)).difference,
  ).toBe(difference);
});

test('a percentage split puts the remainder in the last milestone', () => {
  const plan = calculatePlan(
    '100.05',
    'percentages',
    buildRows('30', '40', '30'),
  );

  expect(plan.amounts).toEqual(['30.02', '40.02', '30.01']);
});

test('percentages short of 100 leave a difference', () => {
  expect(
    calculatePlan('1000.00', 'percentages', buildRows('30', '40')).difference,
  ).toBe('300.00');
});

test('percentages share only what the locked milestones leave', () => {
  const rows = buildRows('400', '50', '50').map((row, index) => ({
    ...row,
    isLocked: index === 0,
  }));

  expect(calculatePlan('1000.00', 'percentages', rows).amounts).toEqual([
    '400',
    '300.00',
    '300.00',
  ]);
});

test('balanced amounts convert to percentages that sum to 100', () => {
  const plan = calculatePlan(
    '300.00',
    'amounts',
    buildRows('100', '100', '100'),
  );

  expect(plan.percentages).toEqual(['33.33', '33.33', '33.34']);
});
