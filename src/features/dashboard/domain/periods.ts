import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate } from '@/shared/domain/calendarDate';
import { i18n } from '@/shared/i18n';
import { formatDate, formatDatePattern } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';

type DateRange = Schemas['DateRange'];

export const PERIOD_NAMES = [
  'this_month',
  'last_month',
  'this_quarter',
  'last_quarter',
  'this_year',
  'last_year',
  'custom',
] as const satisfies Schemas['PeriodName'][];

/** The server resolves a named period, in the company's time zone. */
export type Period =
  | { period: Exclude<Schemas['PeriodName'], 'custom'> }
  | ({ period: 'custom' } & DateRange);

export const DEFAULT_PERIOD: Period = { period: 'this_month' };

function getMonthEnd(date: string): string {
  return toCalendarDate(endOfMonth(parseISO(date)));
}

export function createMonthPeriod(startDate: string): Period {
  return { period: 'custom', startDate, endDate: getMonthEnd(startDate) };
}

export function formatMonth(date: string): string {
  const text = formatDatePattern(date, 'LLLL yyyy');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  const isWholeMonth =
    startDate.endsWith('-01') && endDate === getMonthEnd(startDate);
  return isWholeMonth
    ? formatMonth(startDate)
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function formatPeriod(period: Period): string {
  return period.period === 'custom'
    ? formatDateRange(period)
    : i18n.t(`dashboard.periods.${period.period}`);
}
