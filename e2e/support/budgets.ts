import type { Account, Schemas } from './Account';

type Line = Partial<Schemas['BudgetLineRequest']>;
type Budget = Schemas['BudgetResponse'];

/** 1,000.00 plus 210.00 of VAT. */
const LINE = {
  description: 'Tiling',
  unit: 'm2',
  qty: '1',
  unitPrice: '1000',
  vatPct: '21',
};

/** Each of `lines` overrides `LINE`. */
export function createDraft(
  contractor: Account,
  projectId: string,
  lines: Line[] = [{}],
) {
  const body = { lines: lines.map(line => ({ ...LINE, ...line })) };
  return contractor.post<Budget>(`/projects/${projectId}/budgets`, body);
}

export async function createSentBudget(
  contractor: Account,
  projectId: string,
  lines?: Line[],
) {
  const { id, revision } = await createDraft(contractor, projectId, lines);
  return contractor.post<Budget>(`/budgets/${id}/send`, { revision });
}
