export { BudgetEffects } from './components/BudgetEffects';
export { useStartChangeOrder } from './hooks/useStartDraft';
export { prefetchBudgets } from './prefetch';
export { budgetsScreens } from './routes';
export { BudgetsTab } from './screens/BudgetsTab';
export { PortalBudgetsTab } from './screens/PortalBudgetsTab';
