import type { Account, Schemas } from './Account';
import { createSentBudget } from './budgets';
import type { Phone } from './Phone';

type EntryFields = Partial<Schemas['MoneyEntryRequest']>;

/** The first day of the month `monthCount` months before the company's current one. */
export function getMonthStart(monthCount = 0): string {
  const [year = 0, month = 0] = new Date()
    .toLocaleDateString('en-CA', { timeZone: 'Europe/Madrid' })
    .split('-')
    .map(Number);
  const start = new Date(Date.UTC(year, month - 1 - monthCount));
  return start.toISOString().slice(0, 10);
}

export function createExpense(
  contractor: Account,
  projectId: string,
  fields: EntryFields,
) {
  return contractor.post(`/projects/${projectId}/money-entries`, {
    kind: 'expense',
    category: 'materials',
    date: getMonthStart(),
    ...fields,
  });
}

export function createIncome(
  contractor: Account,
  projectId: string,
  fields: EntryFields,
) {
  const defaults = { kind: 'income', category: 'client_payment' } as const;
  return createExpense(contractor, projectId, { ...defaults, ...fields });
}

export async function listEntries(contractor: Account, projectId: string) {
  const path = `/projects/${projectId}/money-entries?limit=200`;
  return (await contractor.get<Schemas['MoneyEntryPage']>(path)).items;
}

/** Opens the form for `kind` from the Money tab, fills `amount` and saves. */
export async function addEntry(
  phone: Phone,
  kind: Schemas['EntryKind'],
  amount: string,
) {
  await phone.tapButton(phone.t(`moneyEntries.add.${kind}`));
  await phone.fillField(phone.t('moneyEntries.form.amount'), amount);
  await phone.tapButton(phone.t('common.save'));
}

/** Approves a budget of 1,210.00 and puts it under a contract with one milestone. */
export async function signContract(
  contractor: Account,
  client: Account,
  projectId: string,
) {
  const budget = await createSentBudget(contractor, projectId);
  await client.post(`/portal/budgets/${budget.id}/approve`);
  await contractor.post(`/projects/${projectId}/contract`, {
    milestones: [{ title: 'Handover', amount: budget.total }],
  });
}
