import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Parses `YYYY-MM-DD` as local midnight. `new Date` would parse it as UTC and can shift the day. */
export function parsePickerDate(date: string) {
  return parseISO(date);
}

export function parsePickerRange(minimumDate?: string, maximumDate?: string) {
  return {
    minimumDate: minimumDate ? parsePickerDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parsePickerDate(maximumDate) : undefined,
  };
}

export function formatPickerDate(date: Date) {
  return format(date, 'yyyy-MM-dd');
}
