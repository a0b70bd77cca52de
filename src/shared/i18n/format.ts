/** Numbers and dates in the current language. A date is a calendar date or an ISO timestamp. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/shared/infrastructure/api';
import { i18n } from '.';

export const MISSING_VALUE = '—';
const MAX_RELATIVE_DAY_COUNT = 6;

const isSpanish = () => i18n.language === 'es';
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatNumber(
  value: string | number,
  options: Intl.NumberFormatOptions,
) {
  const locale = isSpanish() ? 'es-ES' : 'en-GB';
  const key = locale + JSON.stringify(options);
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(Number(value)).replace('-', '−');
}

export function formatMoney(amount: string | null): string {
  return amount === null
    ? MISSING_VALUE
    : formatNumber(amount, { style: 'currency', currency: 'EUR' });
}

/** Shows at least `minimumFractionDigits` decimals, and up to three. */
export function formatDecimal(
  value: string | number,
  minimumFractionDigits = 0,
) {
  return formatNumber(value, {
    minimumFractionDigits,
    maximumFractionDigits: 3,
  });
}

/** A rate such as `21%` or `9.5%`. */
export function formatPercent(value: string | number, fractionDigits = 0) {
  return formatDecimal(value, fractionDigits) + (isSpanish() ? '\u00a0%' : '%');
}

export function formatMarginPercent(marginPct: string | null): string {
  return marginPct === null ? MISSING_VALUE : formatPercent(marginPct, 1);
}

export function formatUnit(unit: Schemas['Unit']): string {
  return i18n.t(`common.units.${unit}`);
}

/** A decimal as a number field shows it: with the language's decimal mark, and no grouping. */
export function formatDecimalInput(value: string): string {
  return isSpanish() ? value.replace('.', ',') : value;
}

/** `pattern` is a date-fns pattern. */
export function formatDatePattern(date: string, pattern: string): string {
  return format(parseISO(date), pattern, { locale: isSpanish() ? es : enUS });
}

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** `4 Jan`, with the year unless it is the current one. */
export function formatDate(date: string): string {
  const pattern = isThisYear(parseISO(date)) ? 'd MMM' : 'd MMM yyyy';
  return preventWrapping(formatDatePattern(date, pattern));
}

export function formatFullDate(date: string): string {
  return formatDatePattern(date, 'd MMM yyyy');
}

export function formatTime(timestamp: string): string {
  return formatDatePattern(timestamp, 'HH:mm');
}

/** `today`, `yesterday`, `3 days ago`, and a date after a week. */
export function formatRelativeDay(date: string): string {
  const count = differenceInCalendarDays(new Date(), parseISO(date));
  if (count < 0 || count > MAX_RELATIVE_DAY_COUNT) {
    return formatDate(date);
  }
  if (count <= 1) {
    return i18n.t(count === 0 ? 'common.today' : 'common.yesterday');
  }
  return preventWrapping(i18n.t('common.daysAgo', { count }));
}
