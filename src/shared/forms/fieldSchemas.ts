/** Zod schemas of the common fields, with the server's limits. Each takes the text as typed. */
import Big from 'big.js';
import { z } from 'zod';
import { parseDecimal } from '@/shared/domain/decimalInput';
import { parsePhone } from '@/shared/domain/phone';
import { i18n } from '@/shared/i18n';
import type { en } from '@/shared/i18n/en';
import { formatDecimal } from '@/shared/i18n/format';

export const NAME_MAX_LENGTH = 120;
export const SHORT_TEXT_MAX_LENGTH = 250;
export const LONG_TEXT_MAX_LENGTH = 5000;
const PASSWORD_MIN_LENGTH = 8;

type MessageKey = keyof typeof en.common.validation;

function translate(key: MessageKey, limit: string | number = '') {
  return i18n.t(`common.validation.${key}`, { limit });
}

/** Translated when the error occurs, so in the language of that moment. */
function createMessage(key: MessageKey, limit?: number) {
  return { error: () => translate(key, limit) };
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, createMessage('tooLong', maxLength));
}

export function createRequiredTextSchema(maxLength = NAME_MAX_LENGTH) {
  return createTextSchema(maxLength).min(1, createMessage('required'));
}

/** Gives null for an empty field, and otherwise applies `schema`. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export const emailSchema = createRequiredTextSchema(254).pipe(
  z.email({ ...createMessage('email'), pattern: z.regexes.unicodeEmail }),
);

export const passwordSchema = z.string().min(1, createMessage('required'));

export const newPasswordSchema = z
  .string()
  .min(
    PASSWORD_MIN_LENGTH,
    createMessage('passwordTooShort', PASSWORD_MIN_LENGTH),
  );

/** Gives E.164. */
export const phoneSchema = createRequiredTextSchema(32)
  .transform(parsePhone)
  .pipe(z.string(createMessage('phone')));

type DecimalLimits = {
  decimalPlaces: number;
  max: string;
  /** Inclusive. Without it, the value must be more than 0. */
  min?: string;
};

function findDecimalError(
  value: Big,
  { decimalPlaces, min, max }: DecimalLimits,
) {
  if (!value.round(decimalPlaces).eq(value)) {
    return translate('decimals', decimalPlaces);
  }
  if (min === undefined ? value.lte(0) : value.lt(min)) {
    return min === undefined
      ? translate('positive')
      : translate('min', formatDecimal(min));
  }
  return value.gt(max) ? translate('max', formatDecimal(max)) : null;
}

/** Gives a string with exactly `decimalPlaces` decimals. More are refused, not cut. */
export function createDecimalSchema(limits: DecimalLimits) {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    const message =
      value === null
        ? translate(text.trim() === '' ? 'required' : 'number')
        : findDecimalError(Big(value), limits);
    if (value === null || message !== null) {
      context.addIssue(String(message));
      return z.NEVER;
    }
    return Big(value).toFixed(limits.decimalPlaces);
  });
}

export const MONEY_LIMITS = { decimalPlaces: 2, max: '99999999.99' };
export const QUANTITY_LIMITS = { decimalPlaces: 3, max: '999999.999' };

export const moneySchema = createDecimalSchema({ ...MONEY_LIMITS, min: '0' });
export const positiveMoneySchema = createDecimalSchema(MONEY_LIMITS);
export const positiveQuantitySchema = createDecimalSchema(QUANTITY_LIMITS);
export const percentageSchema = createDecimalSchema({
  decimalPlaces: 2,
  min: '0',
  max: '100',
});
