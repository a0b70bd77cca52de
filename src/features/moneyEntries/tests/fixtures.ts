import { v4 as createUuid } from 'uuid';
import { createPage, type StubRoutes } from '@/testing';
import type { MoneyEntry } from '../domain/entries';
import type { CostPlan } from '../domain/forecast';

export const ENTRIES_PATH = '/projects/ruzafa/money-entries';

export function buildExpense(fields: Partial<MoneyEntry> = {}): MoneyEntry {
  return {
    id: createUuid(),
    projectId: 'ruzafa',
    kind: 'expense',
    date: '2026-03-12',
    amount: '100.00',
    vatAmount: '0.00',
    category: 'materials',
    note: '',
    receipt: null,
    milestoneId: null,
    createdAt: '2026-03-12T10:00:00Z',
    ...fields,
  };
}

export function buildIncome(fields: Partial<MoneyEntry> = {}): MoneyEntry {
  return buildExpense({
    kind: 'income',
    category: 'client_payment',
    ...fields,
  });
}

export function buildPlan(fields: Partial<CostPlan> = {}): CostPlan {
  return {
    hasApprovedBudget: true,
    approvedSubtotal: '1000.00',
    plannedCost: '700.00',
    uncostedLineCount: 0,
    ...fields,
  };
}

/** A company with a 10% default rate, whose project in progress has `entries`. */
export function buildRoutes(entries: MoneyEntry[] = []): StubRoutes {
  return {
    'GET /company': { defaultVatPct: '10.00' },
    'GET /projects': createPage([
      { id: 'loft', name: 'El Carmen loft', status: 'quoted' },
      { id: 'ruzafa', name: 'Ruzafa flat', status: 'in_progress' },
    ]),
    [`GET ${ENTRIES_PATH}`]: createPage(entries),
    'GET /projects/ruzafa/cost-plan': buildPlan({ hasApprovedBudget: false }),
  };
}
