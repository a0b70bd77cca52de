import type { Contract, Milestone } from '../api';

export const CONTRACT_ROUTE = 'GET /projects/project/contract';

export function buildMilestone(fields: Partial<Milestone> = {}): Milestone {
  return {
    id: 'tiling',
    title: 'Tiling complete',
    amount: '400.00',
    paidAmount: '0.00',
    balance: '400.00',
    debitAmount: '400.00',
    state: 'pending',
    stateChangedAt: '2026-03-02T10:00:00Z',
    changeOrderId: null,
    transferReference: 'PLM-1A2B3C4D',
    isEditable: true,
    isApprovedByCaller: false,
    actions: ['request', 'record_payment', 'reverse_payment'],
    events: [],
    payments: [],
    ...fields,
  };
}

export function buildContract(
  milestone: Partial<Milestone> = {},
  fields: Partial<Contract> = {},
): Contract {
  return {
    id: 'contract',
    projectId: 'project',
    budgetId: 'budget',
    createdAt: '2026-03-01T10:00:00Z',
    projectName: 'Ruzafa flat',
    companyName: 'Reformas Albiol',
    clientName: 'Elena Soler',
    iban: 'ES9121000418450200051332',
    terms: 'Permits are not included.',
    budgets: [],
    total: '400.00',
    collectedAmount: '0.00',
    collectingAmount: '0.00',
    outstandingAmount: '400.00',
    isProjectCancelled: false,
    isDebitAvailable: true,
    mandateId: null,
    mandateStatus: 'none',
    mandateLastDigits: null,
    milestones: [buildMilestone(milestone)],
    ...fields,
  };
}
