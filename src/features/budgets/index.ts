export { useBudgets } from './hooks/useBudgets';
export { useStartChangeOrder } from './hooks/useStartDraft';
export { budgetsScreens } from './routes';
export const BudgetsTab = (_props: { projectId: string }) => null;
export const PortalBudgetsTab = (_props: { projectId: string }) => null;
export const BudgetEffects = () => null;
