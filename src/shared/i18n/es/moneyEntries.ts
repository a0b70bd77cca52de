import type { moneyEntries as english } from '../en/moneyEntries';

export const moneyEntries: typeof english = {};
