import {
  CLIENT_IBAN,
  createApprovedProject,
  getMilestoneRow,
} from './support/contracts';
import { addEntry } from './support/money';
import { expect, test } from './support/test';

test('from an approved budget to a finished, paid job', async ({ openApp }) => {
  const accounts = await createApprovedProject();
  const contractor = await openApp(accounts.contractor);
  const client = await openApp(accounts.client);

  async function waitForState(title: string, state: string) {
    await expect(getMilestoneRow(contractor, title)).toContainText(state);
  }

  await test.step('the contractor creates the contract', async () => {
    await contractor.openProject('Ruzafa flat', 'contract');
    await contractor.tapButton('Create contract');
    await contractor.tapText('30/40/30');
    await contractor.tapButton('Save contract');
    await waitForState('Handover', 'Pending');
  });

  await test.step('the client pays the first milestone by transfer', async () => {
    await contractor.tapButton('Request');
    await client.tapButton('Approve');
    await expect(client.getText('ES91 2100 0418 4502 0005 1332')).toBeVisible();
    await waitForState('On signing', 'Approved');
    await contractor.getButton('Record payment').first().click();
    await contractor.tapButton('Save payment');
    await waitForState('On signing', 'Paid');
  });

  await test.step('the client sets up a direct debit', async () => {
    await client.tapButton('Back');
    await client.openClientProject('Ruzafa flat', 'milestones');
    await client.tapText('Set up direct debit');
    await client.fillField('IBAN', CLIENT_IBAN);
    await client.tapButton('Authorise direct debit');
    await expect(contractor.getText('Active')).toBeVisible();
  });

  for (const [title, amount] of [
    ['Stage 1 done', '€400.00'],
    ['Handover', '€300.00'],
  ] as const) {
    await test.step(`"${title}" is approved and debited`, async () => {
      await contractor.tapButton('Request');
      await client.tapButton('Approve and pay');
      await client.tapButton(`Pay ${amount}`);
      await waitForState(title, 'Paid');
    });
  }

  await test.step('the contractor finishes the project', async () => {
    await contractor.tapButton('Mark as finished');
    await expect(contractor.getText('Is the work finished?')).toBeVisible();
    await contractor.tapButton('Mark as finished');
    await expect(contractor.getText(/^Elena Soler · Finished/)).toBeVisible();
    await expect(client.getText(/· Finished/)).toBeVisible();
    await expect(client.getText('Paid in full')).toBeVisible();
  });

  await test.step('the margin counts each payment once', async () => {
    await contractor.openTab('Money');
    await addEntry(contractor, 'expense', '750');
    await expect(contractor.getText('€250.00')).toBeVisible();
    await expect(contractor.getText('25.0%')).toBeVisible();
  });
});
