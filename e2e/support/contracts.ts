import { expect } from '@playwright/test';
import type { Schemas } from './Account';
import { createSentBudget } from './budgets';
import { API_URL } from './environment';
import { createSharedProject } from './factories';
import type { Phone } from './Phone';

type Contract = Schemas['ContractResponse'];

export const CLIENT_IBAN = 'ES4821000418470200054821';
export const REFUSED_IBAN = 'ES6300000000010000000002';

/** A shared project with an approved budget of 1,000. */
export async function createApprovedProject() {
  const parties = await createSharedProject();
  const budget = await createSentBudget(
    parties.contractor,
    parties.project.id,
    [{ vatPct: '0' }],
  );
  await parties.client.post(`/portal/budgets/${budget.id}/approve`);
  return parties;
}

/** A contract of "On signing" (400), which is requested, and "Handover" (600). */
export async function createRequestedMilestone({ hasMandate = false } = {}) {
  const parties = await createApprovedProject();
  const { contractor, client, project } = parties;
  const contractPath = `/projects/${project.id}/contract`;
  const { milestones } = await contractor.post<Contract>(contractPath, {
    milestones: [
      { title: 'On signing', amount: '400' },
      { title: 'Handover', amount: '600' },
    ],
  });
  const milestonePath = `/milestones/${milestones[0]?.id}`;
  const fetchContract = () => client.get<Contract>(contractPath);
  await contractor.post(`${milestonePath}/request`);
  if (hasMandate) {
    await client.post(`/projects/${project.id}/mandate`, {
      holderName: 'Elena Soler',
      iban: CLIENT_IBAN,
    });
    await expect.poll(fetchContract).toMatchObject({ mandateStatus: 'active' });
  }
  return { ...parties, milestonePath, fetchContract };
}

/** Excludes the preview's notification banner, which can start with the same title. */
export function getMilestoneRow(phone: Phone, title: string) {
  return phone
    .getButton(new RegExp(`^${title}`))
    .and(phone.page.locator(':not([data-testid=notification-banner])'));
}

async function controlBank(method: string, path: string, body: object) {
  const response = await fetch(`${API_URL}/dev/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(204);
}

export function setPaymentOutcome(
  projectId: string,
  outcome: 'confirm' | 'fail',
) {
  return controlBank('PUT', 'payment-outcome', { projectId, outcome });
}

export function returnLastDebit(projectId: string) {
  return controlBank('POST', 'returned-debits', { projectId });
}
