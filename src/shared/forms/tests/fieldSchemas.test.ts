import {
  allowEmpty,
  moneySchema,
  phoneSchema,
  positiveQuantitySchema,
} from '../fieldSchemas';

test('an amount with a comma becomes an exact decimal', () => {
  expect(moneySchema.parse('1.234,5')).toBe('1234.50');
});

test.each([
  ['1.005', 'Use at most 2 decimals.'],
  ['-1', 'Must be at least 0.'],
  ['100000000', 'Must be at most 99,999,999.99.'],
  ['ten', 'Enter a number.'],
  [' ', 'This field is required.'],
])('the amount "%s" is refused', (text, message) => {
  expect(moneySchema.safeParse(text).error?.issues[0]?.message).toBe(message);
});

test('a quantity must be more than 0', () => {
  expect(positiveQuantitySchema.safeParse('0').success).toBe(false);
});

test('an empty optional field gives null', () => {
  expect(allowEmpty(phoneSchema).parse(' ')).toBeNull();
});
