import type { Account, Schemas } from './support/Account';
import { createDraft, createSentBudget } from './support/budgets';
import {
  createProject,
  createSharedProject,
  registerContractor,
} from './support/factories';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function openBudget(phone: Phone) {
  await phone.openProject('Ruzafa flat');
  await phone.tapText('Budget v1');
}

async function saveLine(phone: Phone, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await phone.fillField(label, text);
  }
  await phone.tapButton('Save line');
  await expect(phone.getButton('Save line')).toBeHidden();
}

async function listTotals(contractor: Account, projectId: string) {
  const path = `/projects/${projectId}/budgets`;
  const { items } = await contractor.get<Schemas['BudgetSummaryPage']>(path);
  return items.map(budget => budget.total);
}

test('acceptance check 2: a line of 10 at 20, with 10% off and 21% VAT, totals 217.80', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await phone.openProject(project.name);
  await phone.tapButton('New budget');

  await phone.tapButton('Free line');
  await saveLine(phone, {
    Description: 'Tiling',
    Quantity: '10',
    'Unit price': '20',
    Discount: '10',
  });

  await expect(phone.getText('Subtotal €180.00')).toBeVisible();
  await expect(phone.getText('VAT 21% €37.80')).toBeVisible();
  await expect(phone.getText('€217.80')).toBeVisible();
  await expect
    .poll(() => listTotals(contractor, project.id))
    .toEqual(['217.80']);
});

test('acceptance check 3: a product listed at 50 with 20% off is added at 40.00, with its supplier', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  await createDraft(contractor, project.id, []);
  const phone = await openApp(contractor);
  await openBudget(phone);

  await phone.tapButton('Add from marketplace');
  await phone.tapButton(/^Add Porcelain tile 60×60, sand matt/);
  await phone.tapButton('Add');
  await phone.tapButton(/^Done/);

  await expect(phone.getText('1 m² × €40.00')).toBeVisible();
  await expect(phone.getText('Cerámica Alcor')).toBeVisible();
  await expect
    .poll(() => listTotals(contractor, project.id))
    .toEqual(['48.40']);
});

test('acceptance check 5: approval starts the project and notifies the contractor', async ({
  openApp,
}) => {
  const { contractor, project, client } = await createSharedProject();
  await createSentBudget(contractor, project.id);
  const contractorPhone = await openApp(contractor);
  await contractorPhone.openProject(project.name);
  const clientPhone = await openApp(client);
  await clientPhone.openClientProject(project.name, 'budget');

  await clientPhone.tapButton('Approve with obligation to pay · €1,210.00');

  await expect(clientPhone.getText(/^Approved by Elena Soler/)).toBeVisible();
  await expect(contractorPhone.getText('Approved')).toBeVisible();
  await expect(
    contractorPhone.getText(/^Elena Soler · In progress/),
  ).toBeVisible();
  await contractorPhone.tapButton('Back');
  await contractorPhone.openTab('Dashboard');
  await contractorPhone.tapButton(/^Activity, \d+ unread/);
  await expect(
    contractorPhone.getText('Budget v1 approved').last(),
  ).toBeVisible();
});

test('a rejected budget is copied, repriced and sent again', async ({
  openApp,
}) => {
  const { contractor, project, client } = await createSharedProject();
  const budget = await createSentBudget(contractor, project.id);
  await client.post(`/portal/budgets/${budget.id}/reject`, {
    reason: 'Too high',
  });
  const phone = await openApp(contractor);
  await openBudget(phone);
  await expect(phone.getText('Rejected: “Too high”')).toBeVisible();

  await phone.tapButton('Copy to new draft');
  await expect(phone.getText(/^Draft · Saved/)).toBeVisible();
  await phone.tapText('Tiling');
  await saveLine(phone, { 'Unit price': '900' });
  await phone.tapButton('Send to client');
  await phone.tapButton('Send now');

  await expect(phone.getText(/^Waiting for an answer/)).toBeVisible();
  const { items } = await client.get<Schemas['PortalBudgetSummaryPage']>(
    `/portal/projects/${project.id}/budgets`,
  );
  expect(items[0]).toMatchObject({
    version: 2,
    state: 'sent',
    total: '1089.00',
  });
});

test('a quote written in airplane mode survives a restart and syncs', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await phone.openProject(project.name);
  await expect(phone.getText('No budget yet')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.tapButton('New budget');
  await phone.tapButton('Free line');
  await saveLine(phone, { Description: 'Tiling', 'Unit price': '100' });

  await phone.restart();
  await openBudget(phone);
  await expect(phone.getText(/^Draft · Pending/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText(/^Draft · Saved/)).toBeVisible();
  expect(await listTotals(contractor, project.id)).toEqual(['121.00']);
});

test('a draft edited on two phones keeps both copies', async ({ openApp }) => {
  const { contractor, project } = await createSharedProject();
  await createDraft(contractor, project.id);
  const offlinePhone = await openApp(contractor);
  await openBudget(offlinePhone);
  await offlinePhone.tapText('Tiling');
  await offlinePhone.setAirplaneMode(true);
  await saveLine(offlinePhone, { Quantity: '2' });
  const onlinePhone = await openApp(contractor);
  await openBudget(onlinePhone);
  await onlinePhone.tapText('Tiling');
  await saveLine(onlinePhone, { Quantity: '3' });
  await expect(onlinePhone.getText(/^Draft · Saved/)).toBeVisible();

  await offlinePhone.setAirplaneMode(false);

  await expect(offlinePhone.getText(/^This is your copy/)).toBeVisible();
  await expect(offlinePhone.getText('2 m² × €1,000.00')).toBeVisible();
  await expect
    .poll(() => listTotals(contractor, project.id))
    .toEqual(['2420.00', '3630.00']);
});

test("a product's page adds it to an existing draft", async ({ openApp }) => {
  const { contractor, project } = await createSharedProject();
  await createDraft(contractor, project.id);
  const phone = await openApp(contractor);
  await phone.openTab('Catalogue');
  await phone.tapText('Porcelain tile 60×60, sand matt');

  await phone.tapButton('Add to budget');
  await phone.tapText(project.name);
  await phone.fillField('Quantity', '2,5');
  await phone.tapButton('Add to budget');

  await expect(phone.getText('2.50 m² × €40.00')).toBeVisible();
  await expect
    .poll(() => listTotals(contractor, project.id))
    .toEqual(['1331.00']);
});

test('an approval on paper is recorded and leads to the contract', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  await createSentBudget(contractor, project.id);
  const phone = await openApp(contractor);
  await openBudget(phone);

  await phone.tapButton('Record approval');
  await phone.tapButton('Mark as approved');
  await expect(
    phone.getText(/^Approved on paper, as recorded by the contractor/),
  ).toBeVisible();
  await phone.tapButton('Set up the contract');

  await expect(
    phone.page.getByRole('tab', { name: 'Contract', selected: true }),
  ).toBeVisible();
});

test('a new contractor sends a first budget with the standard terms', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const { id } = await createDraft(
    contractor,
    (await createProject(contractor)).id,
  );
  const phone = await openApp(contractor);
  await openBudget(phone);

  await phone.tapButton('Send to client');
  await phone.fillField('Tax ID', 'B12345674');
  await phone.fillField('Address', 'C. de Sueca 31, Valencia');
  await phone.fillField('Phone', '963000000');
  await phone.tapButton('Start from standard terms');
  await phone.tapButton('Save and continue');
  await phone.tapButton('Send now');

  await expect(phone.getText(/^Waiting for an answer/)).toBeVisible();
  const { terms } = await contractor.get<Schemas['BudgetResponse']>(
    `/budgets/${id}`,
  );
  expect(terms).toContain('Payment follows the agreed milestones.');
});
