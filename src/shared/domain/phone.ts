import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_REGION = 'ES';

/** Returns the number in E.164, or null if it is not a valid one. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phone?.isValid() ? phone.number : null;
}

/** Returns `text` unchanged if it is not a valid number. */
export function formatPhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
  if (!phone?.isValid()) {
    return text;
  }
  return phone.country === DEFAULT_REGION
    ? phone.formatNational()
    : phone.formatInternational();
}
