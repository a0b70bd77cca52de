import { v4 as createUuid } from 'uuid';
import { calculateProfit, calculateTotals } from './totals';
import type { Budget, BudgetKind, BudgetSummary } from './types';

export type DraftContent = Pick<Budget, 'title' | 'lines'>;
export type NewDraft = {
  kind: BudgetKind;
  id?: string;
} & Partial<DraftContent>;

function summarizeContent({ title, lines }: DraftContent) {
  const { subtotal, vatTotal, total } = calculateTotals(lines);
  const { plannedCost, uncostedLineCount } = calculateProfit(lines);
  const savedAt = new Date().toISOString();
  return {
    title,
    lines,
    subtotal,
    vatTotal,
    total,
    plannedCost,
    uncostedLineCount,
    savedAt,
  };
}

export function reviseDraft(
  draft: Budget,
  changes: Partial<DraftContent>,
): Budget {
  return { ...draft, ...summarizeContent({ ...draft, ...changes }) };
}

/** `version` is provisional: the server assigns the final one. */
export function buildDraft(
  projectId: string,
  projectBudgets: BudgetSummary[],
  { kind, id = createUuid(), title = '', lines = [] }: NewDraft,
): Budget {
  const versions = projectBudgets
    .filter(budget => budget.kind === kind)
    .map(budget => budget.version);
  const content = summarizeContent({ title, lines });
  return {
    ...content,
    id,
    projectId,
    kind,
    version: Math.max(0, ...versions) + 1,
    state: 'draft',
    revision: 1,
    createdAt: content.savedAt,
    sentAt: null,
    number: null,
    validUntil: null,
    terms: '',
    companyName: null,
    companyTaxId: null,
    companyAddress: null,
    companyPhone: null,
    approvedAt: null,
    approvalChannel: null,
    approverName: null,
    rejectedAt: null,
    rejectionReason: null,
    isContracted: false,
  };
}

/** Once a project has a contract, only change orders can be sent. */
export function getSendableKind(projectBudgets: BudgetSummary[]): BudgetKind {
  return projectBudgets.some(budget => budget.isContracted)
    ? 'change_order'
    : 'budget';
}

function hasNoAmounts({
  total,
  plannedCost,
  uncostedLineCount,
}: BudgetSummary) {
  return (
    Number(total) === 0 && Number(plannedCost) === 0 && uncostedLineCount === 0
  );
}

/** The draft to open instead of creating one: any draft change order, or a draft budget left empty. */
export function findReusableDraft(
  projectBudgets: BudgetSummary[],
  kind: BudgetKind,
) {
  return projectBudgets.find(
    budget =>
      budget.state === 'draft' &&
      budget.kind === kind &&
      (kind === 'change_order' || hasNoAmounts(budget)),
  );
}
