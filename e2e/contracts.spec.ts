import type { Account, Schemas } from './support/Account';
import {
  CLIENT_IBAN,
  createApprovedProject,
  createRequestedMilestone,
  getMilestoneRow,
  REFUSED_IBAN,
  returnLastDebit,
  setPaymentOutcome,
} from './support/contracts';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

type OpenApp = (account: Account) => Promise<Phone>;

async function openContractTab(openApp: OpenApp, account: Account) {
  const phone = await openApp(account);
  await (account.session.user.role === 'client'
    ? phone.openClientProject('Ruzafa flat', 'milestones')
    : phone.openProject('Ruzafa flat', 'contract'));
  return phone;
}

async function approveAndPay(phone: Phone) {
  await phone.tapButton('Approve and pay');
  await phone.tapButton('Pay €400.00');
}

async function listIncome(contractor: Account, projectId: string) {
  const { items } = await contractor.get<{
    items: Schemas['MoneyEntryResponse'][];
  }>(`/projects/${projectId}/money-entries`);
  return items.map(({ amount }) => amount).sort();
}

test('acceptance check 6: milestones of 400 and 500 against 1,000 are blocked with the difference', async ({
  openApp,
}) => {
  const { contractor } = await createApprovedProject();
  const phone = await openContractTab(openApp, contractor);
  await phone.tapButton('Create contract');

  await phone.fillField('Amount 1', '400');
  await phone.fillField('Amount 2', '500');

  await expect(
    phone.getText('The milestones are €100.00 short of the budget total.'),
  ).toBeVisible();
  await expect(phone.getButton('Save contract')).toBeDisabled();

  await phone.fillField('Amount 2', '600');
  await phone.tapButton('Save contract');
  await expect(getMilestoneRow(phone, 'Handover')).toContainText('€600.00');
});

test('acceptance check 7: an approved and confirmed milestone is paid and appears in Money', async ({
  openApp,
}) => {
  const { contractor, client, project } = await createRequestedMilestone();
  const contractorPhone = await openContractTab(openApp, contractor);
  const clientPhone = await openContractTab(openApp, client);
  await clientPhone.tapText('Set up direct debit');
  await clientPhone.fillField('IBAN', CLIENT_IBAN);
  await clientPhone.tapButton('Authorise direct debit');

  await approveAndPay(clientPhone);

  await expect(getMilestoneRow(clientPhone, 'On signing')).toContainText(
    'Paid',
  );
  await expect(getMilestoneRow(contractorPhone, 'On signing')).toContainText(
    'Paid',
  );
  expect(await listIncome(contractor, project.id)).toEqual(['400.00']);
  await contractorPhone.openTab('Money');
  await expect(getMilestoneRow(contractorPhone, 'On signing')).toContainText(
    '+€400.00',
  );
});

test('a failed debit is requested again and paid once', async ({ openApp }) => {
  const { contractor, client, project } = await createRequestedMilestone({
    hasMandate: true,
  });
  await setPaymentOutcome(project.id, 'fail');
  const contractorPhone = await openContractTab(openApp, contractor);
  const clientPhone = await openApp(client);
  await approveAndPay(clientPhone);
  await expect(getMilestoneRow(contractorPhone, 'On signing')).toContainText(
    'Failed',
  );

  await setPaymentOutcome(project.id, 'confirm');
  await contractorPhone.tapButton('Request again');
  await approveAndPay(clientPhone);

  await expect(getMilestoneRow(contractorPhone, 'On signing')).toContainText(
    'Paid',
  );
  expect(await listIncome(contractor, project.id)).toEqual(['400.00']);
});

test('a dispute is resolved, and the milestone is paid by transfer', async ({
  openApp,
}) => {
  const { contractor, client } = await createRequestedMilestone();
  const contractorPhone = await openContractTab(openApp, contractor);
  const clientPhone = await openContractTab(openApp, client);
  await clientPhone.tapButton('Dispute');
  await clientPhone.fillField('What is wrong?', 'The grout is cracked.');
  await clientPhone.tapButton('Send dispute');
  await expect(contractorPhone.getText('The grout is cracked.')).toBeVisible();

  await contractorPhone.tapButton('Request again');
  await expect(getMilestoneRow(clientPhone, 'On signing')).toContainText(
    'Requested',
  );
  await clientPhone.tapButton('Approve');
  await expect(
    clientPhone.getText('ES91 2100 0418 4502 0005 1332'),
  ).toBeVisible();
  await contractorPhone.tapText('On signing');
  await contractorPhone.tapButton('Record payment');
  await contractorPhone.tapButton('Save payment');

  await expect(getMilestoneRow(clientPhone, 'On signing')).toContainText(
    'Paid',
  );
});

test('a returned debit fails the milestone and reverses its income', async ({
  openApp,
}) => {
  const { contractor, client, project, milestonePath } =
    await createRequestedMilestone({ hasMandate: true });
  await client.post(`${milestonePath}/approve`);
  const phone = await openContractTab(openApp, contractor);
  await expect(getMilestoneRow(phone, 'On signing')).toContainText('Paid');

  await returnLastDebit(project.id);

  await expect(getMilestoneRow(phone, 'On signing')).toContainText('Failed');
  await phone.tapText('On signing');
  await expect(phone.getText('Debit returned by the bank')).toBeVisible();
  expect(await listIncome(contractor, project.id)).toEqual([
    '-400.00',
    '400.00',
  ]);
});

test('a change order from the Contract tab adds a milestone once approved', async ({
  openApp,
}) => {
  const { contractor, client } = await createRequestedMilestone();
  const contractorPhone = await openContractTab(openApp, contractor);
  await contractorPhone.tapText('New change order');
  await contractorPhone.tapButton('Free line');
  await contractorPhone.fillField('Description', 'Shower niche');
  await contractorPhone.fillField('Quantity', '1');
  await contractorPhone.fillField('Unit price', '200');
  await contractorPhone.tapButton('Save line');
  await contractorPhone.tapButton('Send to client');
  await contractorPhone.tapButton('Send now');
  await expect(contractorPhone.getText('Change order 1 sent')).toBeVisible();
  await contractorPhone.tapButton('Back');

  const clientPhone = await openApp(client);
  await clientPhone.tapText('€242.00');
  await clientPhone.tapButton(/^Approve with obligation to pay/);

  await expect(
    getMilestoneRow(contractorPhone, 'Change order 1'),
  ).toContainText('€242.00');
  await expect(contractorPhone.getText('of €1,242.00')).toBeVisible();
});

test('a partial payment is recorded and reversed', async ({ openApp }) => {
  const { contractor, project } = await createRequestedMilestone();
  const phone = await openContractTab(openApp, contractor);
  await phone.tapText('On signing');
  await phone.tapButton('Record payment');
  await phone.fillField('Amount received', '150,50');
  await phone.tapButton('Save payment');
  await expect(phone.getText('€249.50')).toBeVisible();

  await phone.tapButton('Reverse');
  await phone.tapButton('Reverse payment');

  await expect(phone.getText('Reversed')).toBeVisible();
  expect(await listIncome(contractor, project.id)).toEqual([
    '-150.50',
    '150.50',
  ]);
});

test('a deposit logged before the contract is counted once', async ({
  openApp,
}) => {
  const { contractor, project } = await createApprovedProject();
  await contractor.post(`/projects/${project.id}/money-entries`, {
    kind: 'income',
    category: 'client_payment',
    date: '2026-03-02',
    amount: '300',
  });
  const phone = await openContractTab(openApp, contractor);
  await phone.tapButton('Create contract');

  await phone.tapText('30/40/30');
  await phone.tapButton('Save contract');

  await expect(getMilestoneRow(phone, 'On signing')).toContainText('Paid');
  expect(await listIncome(contractor, project.id)).toEqual(['300.00']);
});

test('a refused mandate is replaced and then cancelled', async ({
  openApp,
}) => {
  const { client, project } = await createRequestedMilestone();
  await client.post(`/projects/${project.id}/mandate`, {
    holderName: 'Elena Soler',
    iban: REFUSED_IBAN,
  });
  const phone = await openContractTab(openApp, client);
  await expect(phone.getText('Refused')).toBeVisible();
  await phone.tapText('Set up direct debit');
  await phone.fillField('IBAN', CLIENT_IBAN);
  await phone.tapButton('Authorise direct debit');
  await expect(phone.getText('Active')).toBeVisible();

  await phone.tapText('Account ending in 4821');
  await phone.tapButton('Cancel direct debit');
  await expect(phone.getText('Cancel the direct debit?')).toBeVisible();
  await phone.tapButton('Cancel direct debit');

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getText('Cancelled')).toBeVisible();
  await expect(phone.getButton('Approve')).toBeVisible();
});

test('a request asks for a missing IBAN first', async ({ openApp }) => {
  const { contractor } = await createRequestedMilestone();
  const company = await contractor.get<Schemas['CompanyResponse']>('/company');
  await contractor.put('/company', { ...company, iban: null, logoId: null });
  const phone = await openContractTab(openApp, contractor);

  await phone.tapButton('Request');
  await phone.fillField(/IBAN/, 'ES9121000418450200051332');
  await phone.tapButton(/^Save/);

  await expect(getMilestoneRow(phone, 'Handover')).toContainText('Requested');
});

test('approval is disabled offline, with the reason', async ({ openApp }) => {
  const { client } = await createRequestedMilestone();
  const phone = await openContractTab(openApp, client);
  await expect(phone.getButton('Approve')).toBeEnabled();

  await phone.setAirplaneMode(true);

  await expect(phone.getButton('Approve')).toBeDisabled();
  await expect(phone.getText('This needs a connection.')).toBeVisible();
});
