import {
  createProject,
  createSharedProject,
  registerContractor,
} from './support/factories';
import { expect, test } from './support/test';

test('an end date before the start shows an error at the field', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const project = await createProject(contractor);
  const phone = await openApp(contractor);
  await phone.openProject(project.name);
  await phone.tapButton('More actions');
  await phone.tapText('Edit project');

  await phone.tapButton(/^Planned end/);
  await phone.page.getByTestId('date-picker-input').fill('2027-01-01');
  await phone.tapButton('Done');
  await phone.tapButton('Save');

  await expect(
    phone.getText('The end date cannot be before the start date.'),
  ).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ openApp }) => {
  const phone = await openApp(await registerContractor());
  await phone.openTab('Projects');
  await phone.tapButton('New project');
  await phone.fillField('Project name', 'Attic');

  await phone.tapButton('Close');
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Project name')).toHaveValue('Attic');
});

test('a cancelled project can be reopened', async ({ openApp }) => {
  const contractor = await registerContractor();
  const project = await createProject(contractor);
  const phone = await openApp(contractor);
  await phone.openProject(project.name);

  await phone.tapButton('More actions');
  await phone.tapText('Cancel project');
  await phone.page.getByRole('alertdialog').getByText('Cancel project').click();
  await expect(phone.getText('Elena Soler · Cancelled')).toBeVisible();
  await phone.tapButton('More actions');
  await phone.tapText('Reopen project');

  await expect(phone.getText('Elena Soler · Draft')).toBeVisible();
});

test("revoking access removes the project from the client's phone", async ({
  openApp,
}) => {
  const { contractor, client, project } = await createSharedProject();
  const [contractorPhone, clientPhone] = await Promise.all([
    openApp(contractor),
    openApp(client),
  ]);
  await expect(clientPhone.getText(project.name)).toBeVisible();

  await contractorPhone.openProject(project.name);
  await contractorPhone.tapButton('More actions');
  await contractorPhone.tapText('Invite the client');
  await contractorPhone.tapButton('Remove access for Elena Soler');
  await contractorPhone.tapButton('Remove access');

  await expect(clientPhone.getText(project.name)).toHaveCount(0);
});

test('a shared invite holds the code and the download address', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  await createProject(contractor);
  const phone = await openApp(contractor);

  await phone.openTab('Clients');
  await phone.tapText('Elena Soler');
  await phone.tapButton('Invite');
  await phone.tapButton('Create invite code');
  await phone.tapButton('Share');

  const code = await phone.page.getByTestId('invite-code').innerText();
  const share = await phone.getPreviewState<{ text: string }>('lastShare');
  expect(share?.text).toContain(code.replace(' ', ''));
  expect(share?.text).toContain('https://plomada.example/app');
});
