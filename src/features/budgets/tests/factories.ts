import { buildDraft } from '../domain/drafts';
import { createFreeLine } from '../domain/newLines';
import type { Budget, BudgetLine } from '../domain/types';

export const PROJECT_ID = 'project';
export const BUDGET_ID = 'budget';

export function buildLine(fields: Partial<BudgetLine> = {}): BudgetLine {
  return {
    ...createFreeLine({ chapter: null, vatPct: '21.00' }),
    description: 'Tiling',
    unitPrice: '100.00',
    ...fields,
  };
}

/** Added at 40.00, which is still the catalogue's price unless `listPrice` differs from 50. */
export function buildProductLine(
  fields: Partial<BudgetLine> = {},
  listPrice = '50.00',
): BudgetLine {
  return buildLine({
    description: 'Porcelain tile',
    productId: 'product',
    product: { imageUrl: null, listPrice, discountPct: '20.00' },
    supplierName: 'Cerámica Alcor',
    cataloguePrice: '40.00',
    unitPrice: '40.00',
    unitCost: '40.00',
    ...fields,
  });
}

export function buildBudget(
  lines: BudgetLine[],
  fields: Partial<Budget> = {},
): Budget {
  return {
    ...buildDraft(PROJECT_ID, [], { id: BUDGET_ID, kind: 'budget', lines }),
    ...fields,
  };
}

export const SENT_FIELDS = {
  state: 'sent',
  sentAt: '2027-01-04T10:00:00Z',
  validUntil: '2099-01-01',
  companyName: 'Reformas Albiol',
  terms: 'Permits are not included.',
} as const;
