import { type Account, PASSWORD, type Schemas } from './support/Account';
import { createFloorEstimate } from './support/estimates';
import {
  createProject,
  createSharedProject,
  registerContractor,
} from './support/factories';
import { addEntry, listEntries } from './support/money';
import { openMoreLink } from './support/more';
import {
  copyQueuedWrite,
  dropNextResponse,
  goOffline,
  refuseRequests,
} from './support/offline';
import type { Phone } from './support/Phone';
import { takePhotos } from './support/reports';
import { expect, test } from './support/test';

async function listItems<Item>(account: Account, path: string) {
  return (await account.get<{ items: Item[] }>(path)).items;
}

async function publishReport(phone: Phone, photoCount: number) {
  await phone.openTab('Reports');
  await phone.tapButton('New report');
  await phone.fillField(phone.t('reports.form.text'), 'Walls are tiled.');
  await takePhotos(phone, photoCount);
  await phone.tapButton(phone.t('reports.form.publish'));
}

async function signIn(phone: Phone, { session }: Account) {
  await phone.fillField('E-mail', session.user.email);
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Sign in');
}

/** Opens the Money tab of a new contractor's only project. */
async function openMoneyTab(openApp: (account: Account) => Promise<Phone>) {
  const contractor = await registerContractor();
  const project = await createProject(contractor);
  const phone = await openApp(contractor);
  await phone.openProject(project.name, 'money');
  await phone.waitForData();
  return {
    contractor,
    phone,
    fetchEntries: () => listEntries(contractor, project.id),
  };
}

test('acceptance check 9: an expense and a report made in airplane mode are pending, then sync', async ({
  openApp,
}) => {
  const { contractor, project } = await createSharedProject();
  const phone = await openApp(contractor);
  await phone.openProject(project.name, 'money');
  await goOffline(phone);

  await addEntry(phone, 'expense', '186.34');
  await expect(phone.getText('Pending')).toBeVisible();
  await publishReport(phone, 1);
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Pending')).toHaveCount(0);
  expect(await listEntries(contractor, project.id)).toMatchObject([
    { amount: '186.34' },
  ]);
  expect(
    await listItems(contractor, `/projects/${project.id}/reports`),
  ).toMatchObject([{ text: 'Walls are tiled.' }]);
});

test('a whole site visit works offline and survives a restart', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  await createFloorEstimate(contractor);
  const phone = await openApp(contractor);
  await phone.openTab('Catalogue');
  await expect(phone.getText(/^Porcelain tile 60×60, sand matt/)).toBeVisible();
  await goOffline(phone);
  await phone.restart();

  await test.step('a client and a project', async () => {
    await phone.tapButton('New project');
    await phone.fillField('Project name', 'Basement');
    await phone.tapText('Choose');
    await phone.fillField('Name', 'Pau Ferrer');
    await phone.fillField('Phone', '612345678');
    await phone.tapButton('Save client');
    await expect(phone.getButton('Client: Pau Ferrer')).toBeVisible();
    await phone.tapButton('Create project');
  });
  await test.step('a draft from an estimate and a viewed product', async () => {
    await phone.tapButton('New budget');
    await phone.tapButton('Start from estimate');
    await phone.tapText('Tiled floor');
    await phone.fillField('Area', '8');
    await phone.tapButton('Add 1 line');
    await phone.tapButton('Add from marketplace');
    await phone.tapButton(/^Add Porcelain tile 60×60, sand matt/);
    await phone.tapButton('Add');
    await phone.tapButton(/^Done/);
    await expect(phone.getText('€474.32')).toBeVisible();
    await phone.tapButton('Back');
  });
  await test.step('an expense with a receipt, a report with photos and a message', async () => {
    await phone.openTab('Money');
    await phone.tapButton('Add expense');
    await phone.fillField(phone.t('moneyEntries.form.amount'), '42');
    await phone.tapButton('Take photo');
    await expect(phone.getButton(/^Remove photo/)).toBeVisible();
    await phone.tapButton('Save');
    await publishReport(phone, 2);
    await phone.openTab('Messages');
    await phone.page.getByRole('textbox').fill('Quote coming tonight');
    await phone.tapButton(/^Send/);
    await expect(
      phone.getText('Offline · 6 changes will be sent later'),
    ).toBeVisible();
  });

  await phone.restart();
  await phone.tapText('Offline · 6 changes will be sent later');
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Everything is sent')).toBeVisible();
  const projects = await listItems<Schemas['ProjectResponse']>(
    contractor,
    '/projects',
  );
  expect(projects).toMatchObject([
    { clientName: 'Pau Ferrer', budgetTotal: '474.32' },
  ]);
  const path = `/projects/${projects[0]?.id}`;
  expect(await listItems(contractor, `${path}/money-entries`)).toMatchObject([
    { amount: '42.00', receipt: { type: 'photo' } },
  ]);
  expect(await listItems(contractor, `${path}/reports`)).toMatchObject([
    { media: [{ type: 'photo' }, { type: 'photo' }] },
  ]);
  expect(await listItems(contractor, `${path}/messages`)).toMatchObject([
    { text: 'Quote coming tonight' },
  ]);
});

test('a write whose response is lost is stored once', async ({ openApp }) => {
  const { phone, fetchEntries } = await openMoneyTab(openApp);
  const getAttemptCount = await dropNextResponse(phone, '**/money-entries');

  await addEntry(phone, 'expense', '50');

  await expect.poll(getAttemptCount).toBe(2);
  await expect(phone.getText('Pending')).toHaveCount(0);
  expect(await fetchEntries()).toHaveLength(1);
});

test('a refused write shows its reason and can be retried', async ({
  openApp,
}) => {
  const { phone, fetchEntries } = await openMoneyTab(openApp);
  const stopRefusing = await refuseRequests(
    phone,
    '**/money-entries',
    'The date is not valid.',
  );
  await addEntry(phone, 'expense', '50');

  await phone.tapText('1 change could not be sent');
  await expect(phone.getText('The date is not valid.')).toBeVisible();
  await stopRefusing();
  await phone.tapButton('Try again');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await fetchEntries()).toHaveLength(1);
});

test('a queued write is edited from the list', async ({ openApp }) => {
  const { phone, fetchEntries } = await openMoneyTab(openApp);
  await goOffline(phone);
  await addEntry(phone, 'expense', '50');

  await phone.tapText('Offline · 1 change will be sent later');
  await phone.tapButton('Edit');
  await phone.fillField(phone.t('moneyEntries.form.amount'), '55');
  await phone.tapButton('Save');
  await expect(phone.getButton('Edit')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(fetchEntries).toMatchObject([{ amount: '55.00' }]);
});

test('a 401 keeps the queue for the next sign-in', async ({ openApp }) => {
  const { contractor, phone } = await openMoneyTab(openApp);
  await goOffline(phone);
  await addEntry(phone, 'expense', '50');
  await expect(phone.getText('Pending')).toBeVisible();
  await contractor.post('/auth/logout');

  await phone.setAirplaneMode(false);
  await expect(phone.getText(/Your session has ended/)).toBeVisible();
  await signIn(phone, contractor);

  await expect(phone.getText('€50.00')).toBeVisible();
});

test("a second user on the phone sees and sends nothing of the first's", async ({
  openApp,
}) => {
  const { phone, fetchEntries } = await openMoneyTab(openApp);
  await goOffline(phone);
  await addEntry(phone, 'expense', '50');
  await phone.tapButton('Back');
  await openMoreLink(phone, 'settings');
  await phone.tapText('Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button').first().click();
  await phone.setAirplaneMode(false);

  await signIn(phone, await registerContractor());

  await expect(phone.getText('Create your first project')).toBeVisible();
  await expect(phone.getText(/change/)).toHaveCount(0);
  expect(await fetchEntries()).toEqual([]);
});

test('200 queued writes drain without a refetch for each', async ({
  openApp,
}) => {
  const { phone, fetchEntries } = await openMoneyTab(openApp);
  await goOffline(phone);
  await addEntry(phone, 'expense', '1');
  await expect(phone.getText('Pending')).toBeVisible();
  await copyQueuedWrite(phone, 199);
  await phone.tapText('Offline · 200 changes will be sent later');
  const fetchedUrls: string[] = [];
  phone.page.on(
    'request',
    request => request.method() === 'GET' && fetchedUrls.push(request.url()),
  );

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Everything is sent')).toBeVisible({
    timeout: 120_000,
  });
  expect(await fetchEntries()).toHaveLength(200);
  expect(
    fetchedUrls.filter(url => url.includes('/dashboard')).length,
  ).toBeLessThan(5);
});
