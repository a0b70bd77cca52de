export const moneyEntries = {};
