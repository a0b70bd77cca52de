/** A calendar date is a `YYYY-MM-DD` string. It never passes through UTC. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
