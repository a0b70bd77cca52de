import type { Schemas } from '@/shared/infrastructure/api';

export type Budget = Schemas['BudgetResponse'];
export type BudgetSummary = Schemas['BudgetSummaryResponse'];
export type BudgetLine = Schemas['BudgetLineResponse'];
export type BudgetKind = Schemas['BudgetKind'];
export type LineSuggestion = Schemas['LineSuggestionResponse'];

export type PortalBudget = Schemas['PortalBudgetResponse'];
export type PortalBudgetSummary = Schemas['PortalBudgetSummaryResponse'];
/** The fields of a line that both roles see. */
export type PublicLine = Schemas['PortalBudgetLineResponse'];
