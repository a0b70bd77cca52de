/** Each pattern captures the whole part and the fraction. */
const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
];

/**
 * Parses typed or pasted text to a plain decimal string, or returns null.
 * A single comma or point is the decimal mark; `1.234,56` and `1,234.56` both give `1234.56`.
 */
export function parseDecimal(text: string): string | null {
  const compactText = text.replace(/[\s€%]/g, '');
  const digits = compactText.replace(/^[-−]/, '');
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(digits)).find(
    Boolean,
  );
  if (!match || !/\d/.test(digits)) {
    return null;
  }
  const [, whole = '', fraction] = match;
  const sign = digits === compactText ? '' : '-';
  const integer = whole.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  return `${sign}${integer}${fraction ? `.${fraction}` : ''}`;
}
