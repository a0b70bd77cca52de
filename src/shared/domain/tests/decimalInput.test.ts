import { parseDecimal } from '../decimalInput';

test.each([
  ['12', '12'],
  ['8,8', '8.8'],
  ['1.234', '1.234'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1.234.567', '1234567'],
  [' 1 234,5 € ', '1234.5'],
  [',5', '0.5'],
  ['007.', '7'],
  ['−3,2', '-3.2'],
])('parses %s as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ',', '-', 'abc', '1e3', '1.2.3', '12,34.5'])(
  'refuses "%s"',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
