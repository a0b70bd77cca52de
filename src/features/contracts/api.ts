import { api, ApiError, type Schemas } from '@/shared/infrastructure/api';

export type Contract = Schemas['ContractResponse'];
export type Milestone = Schemas['MilestoneResponse'];
export type Payment = Schemas['PaymentResponse'];

/** Gives null if the project has no contract. */
export async function fetchContract(project_id: string) {
  try {
    return await api.get('/projects/{project_id}/contract', {
      path: { project_id },
    });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'no_contract') {
      return null;
    }
    throw error;
  }
}

export function fetchContractBasis(project_id: string) {
  return api.get('/projects/{project_id}/contract-basis', {
    path: { project_id },
  });
}

export function createContract(
  project_id: string,
  body: Schemas['NewContractRequest'],
) {
  return api.post('/projects/{project_id}/contract', {
    path: { project_id },
    body,
  });
}

export function replaceMilestones(
  project_id: string,
  body: Schemas['MilestonePlanRequest'],
) {
  return api.put('/projects/{project_id}/contract', {
    path: { project_id },
    body,
  });
}

export function createMandate(
  project_id: string,
  body: Schemas['MandateRequest'],
) {
  return api.post('/projects/{project_id}/mandate', {
    path: { project_id },
    body,
  });
}

export function cancelMandate(project_id: string) {
  return api.delete('/projects/{project_id}/mandate', { path: { project_id } });
}

export function requestMilestone(milestone_id: string) {
  return api.post('/milestones/{milestone_id}/request', {
    path: { milestone_id },
  });
}

export function cancelRequest(milestone_id: string) {
  return api.post('/milestones/{milestone_id}/cancel-request', {
    path: { milestone_id },
  });
}

export function approveMilestone({ id, balance }: Milestone) {
  return api.post('/milestones/{milestone_id}/approve', {
    path: { milestone_id: id },
    query: { expectedBalance: balance },
  });
}

export function disputeMilestone(
  milestone_id: string,
  body: Schemas['DisputeRequest'],
) {
  return api.post('/milestones/{milestone_id}/dispute', {
    path: { milestone_id },
    body,
  });
}

export function recordPayment(
  milestone_id: string,
  body: Schemas['RecordPaymentRequest'],
) {
  return api.post('/milestones/{milestone_id}/payments', {
    path: { milestone_id },
    body,
  });
}

export function reversePayment(milestone_id: string, payment_id: string) {
  return api.post('/milestones/{milestone_id}/payments/{payment_id}/reverse', {
    path: { milestone_id, payment_id },
  });
}
