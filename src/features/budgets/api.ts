import { v4 as createUuid } from 'uuid';
import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';
import type { Budget } from './domain/types';
import { getBudgetName } from './labels';

type DraftBody = Schemas['NewBudgetRequest'] & Schemas['SaveBudgetRequest'];

export const draftResource: QueuedResource<Budget, DraftBody> = {
  topic: 'budgets',
  toBody: ({ kind, title, revision, lines }) => ({
    kind,
    title,
    revision,
    mutationId: createUuid(),
    lines: lines.map(({ product: _product, ...line }) => line),
  }),
  getTarget: ({ id, projectId }, operation) => ({
    path:
      operation === 'create'
        ? buildPath('/projects/{project_id}/budgets', { project_id: projectId })
        : buildPath('/budgets/{budget_id}', { budget_id: id }),
  }),
  getLabel: getBudgetName,
};

export function fetchBudgets(projectId: string) {
  return fetchAllPages(query =>
    api.get('/projects/{project_id}/budgets', {
      path: { project_id: projectId },
      query,
    }),
  );
}

export function fetchBudget(budgetId: string) {
  return api.get('/budgets/{budget_id}', { path: { budget_id: budgetId } });
}

export async function fetchLineSuggestions() {
  return (await api.get('/budget-line-suggestions')).items;
}

export function sendBudget({ id, revision }: Budget, validityDays: number) {
  return api.post('/budgets/{budget_id}/send', {
    path: { budget_id: id },
    body: { revision, validityDays },
  });
}

export function recordApproval(
  budgetId: string,
  body: Schemas['RecordApprovalRequest'],
) {
  return api.post('/budgets/{budget_id}/record-approval', {
    path: { budget_id: budgetId },
    body,
  });
}

export function fetchPortalBudgets(projectId: string) {
  return fetchAllPages(query =>
    api.get('/portal/projects/{project_id}/budgets', {
      path: { project_id: projectId },
      query,
    }),
  );
}

export function fetchPortalBudget(budgetId: string) {
  return api.get('/portal/budgets/{budget_id}', {
    path: { budget_id: budgetId },
  });
}

export function approveBudget(budgetId: string) {
  return api.post('/portal/budgets/{budget_id}/approve', {
    path: { budget_id: budgetId },
  });
}

export function rejectBudget(
  budgetId: string,
  body: Schemas['RejectBudgetRequest'],
) {
  return api.post('/portal/budgets/{budget_id}/reject', {
    path: { budget_id: budgetId },
    body,
  });
}
