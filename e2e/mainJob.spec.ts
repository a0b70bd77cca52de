import { createEmail, PASSWORD } from './support/Account';
import { addEntry } from './support/money';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function submitRegistration(phone: Phone, name: string) {
  await phone.fillField('Your name', name);
  await phone.fillField('E-mail', createEmail());
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Create account');
}

test('from registration to an approved budget and its margin', async ({
  openApp,
}) => {
  const contractor = await openApp();
  const client = await openApp();

  await test.step('the contractor registers', async () => {
    await contractor.tapButton('Create an account');
    await contractor.fillField('Company name', 'Reformas Albiol');
    await submitRegistration(contractor, 'Vicent Albiol');
    await expect(contractor.getText('Create your first project')).toBeVisible();
  });

  await test.step('the contractor creates a client and a project', async () => {
    await contractor.tapButton('New project');
    await contractor.fillField('Project name', 'Ruzafa bathroom');
    await contractor.tapText('Choose');
    await contractor.fillField('Name', 'Elena Soler');
    await contractor.fillField('Phone', '612345678');
    await contractor.tapButton('Save client');
    await expect(contractor.getButton('Client: Elena Soler')).toBeVisible();
    await contractor.tapButton('Create project');
  });

  await test.step('the contractor quotes a free line and a product', async () => {
    await contractor.tapButton('New budget');
    await contractor.tapButton('Free line');
    await contractor.fillField('Description', 'Tiling');
    await contractor.fillField('Unit price', '960');
    await contractor.tapButton('Save line');
    await contractor.tapButton('Add from marketplace');
    await contractor.tapButton(/^Add Porcelain tile 60×60, sand matt/);
    await contractor.tapButton('Add');
    await contractor.tapButton(/^Done/);
    await expect(contractor.getText('€1,210.00')).toBeVisible();
  });

  const code =
    await test.step('the contractor sends it and shares a code', async () => {
      await contractor.tapButton('Send to client');
      await contractor.fillField(/^Tax ID/, 'B12345674');
      await contractor.fillField('Address', 'C. de Sueca 31, València');
      await contractor.fillField('Phone', '963000000');
      await contractor.fillField('Terms', 'Permits are not included.');
      await contractor.tapButton(/^Save/);
      await contractor.tapButton('Send now');
      await contractor.tapButton('Create invite code');
      return contractor.page.getByTestId('invite-code').innerText();
    });

  await test.step('the client registers with the code and approves', async () => {
    await client.tapButton('I have an invite code');
    await client.fillField('Invite code', code);
    await client.tapButton('Continue');
    await expect(
      client.getText('Reformas Albiol invites you to follow Ruzafa bathroom.'),
    ).toBeVisible();
    await submitRegistration(client, 'Elena Soler');
    await client.tapText('Review budget v1');
    await client.tapButton('Approve with obligation to pay · €1,210.00');
  });

  await test.step('the contractor is notified and sees the margin', async () => {
    await expect(contractor.getText('Budget v1 approved')).toBeVisible();
    await contractor.restart();
    await contractor.openProject('Ruzafa bathroom', 'money');
    await expect(
      contractor.getText(/^Elena Soler · In progress/),
    ).toBeVisible();
    await addEntry(contractor, 'income', '1210');
    await addEntry(contractor, 'expense', '847');
    await expect(contractor.getText('30.0%')).toBeVisible();
  });
});
