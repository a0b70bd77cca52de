export { EntryRow } from './components/EntryRow';
export { MarginCard } from './components/MarginCard';
export { MoneyTab } from './components/MoneyTab';
export {
  calculateSharePct,
  type EntryKind,
  type MoneyTotals,
} from './domain/entries';
export { prefetchMoneyEntries } from './hooks/useMoneyEntries';
export { moneyEntriesScreens } from './routes';
