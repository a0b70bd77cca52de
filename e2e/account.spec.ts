import { createEmail, PASSWORD } from './support/Account';
import { createRequestedMilestone } from './support/contracts';
import { createRetainedContract } from './support/deletion';
import { readEmailCode, registerContractor } from './support/factories';
import { openMoreLink } from './support/more';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function signIn(phone: Phone, email: string, password: string) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', password);
  await phone.tapButton('Sign in');
}

test('a mistyped address is changed and confirmed', async ({ openApp }) => {
  const phone = await openApp(await registerContractor());
  const email = createEmail();
  await openMoreLink(phone, 'settings');

  await phone.tapText('Unconfirmed e-mail address');
  await phone.fillField('New e-mail address', email);
  await phone.fillField('Current password', PASSWORD);
  await phone.tapButton('Change address');
  await phone.fillField('Code', await readEmailCode(email, /Confirm/));
  await phone.tapButton('Confirm address');

  await expect(phone.getText(email)).toBeVisible();
  await expect(phone.getText(/^Unconfirmed/)).toHaveCount(0);
});

test('changing the password signs out the other phone only', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  const otherPhone = await openApp();
  await signIn(otherPhone, contractor.session.user.email, PASSWORD);
  await otherPhone.openTab('Projects');
  await openMoreLink(phone, 'settings');

  await phone.tapText('Change password');
  await phone.fillField('Current password', PASSWORD);
  await phone.fillField('New password', 'another password');
  await phone.tapButton('Save password');

  await expect(otherPhone.getButton('Sign in')).toBeVisible();
  await expect(phone.getButton('Sign out')).toBeVisible();
});

test('the language stays after a restart, and reaches the server', async ({
  openApp,
}) => {
  const phone = await openApp(await registerContractor());
  await openMoreLink(phone, 'settings');
  const renewal = phone.page.waitForResponse(
    async response =>
      response.url().endsWith('/auth/refresh') &&
      response.request().headers()['accept-language'] === 'es',
  );

  await phone.tapText('Language');
  await phone.tapText('Español');

  expect((await (await renewal).json()).user.language).toBe('es');
  await phone.restart();
  await expect(phone.getText('Obras').first()).toBeVisible();
});

test('signing out with a queued write asks, and then discards it', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  await phone.openTab('Clients');
  await phone.waitForData();
  await phone.setAirplaneMode(true);
  await phone.tapButton('New client');
  await phone.fillField('Name', 'Pau Ferrer');
  await phone.fillField('Phone', '633345678');
  await phone.tapButton('Save client');
  await openMoreLink(phone, 'settings');

  await phone.tapButton('Sign out');
  await expect(phone.getText('1 change has not been sent')).toBeVisible();
  await phone.tapButton('Discard and sign out');
  await phone.setAirplaneMode(false);
  await signIn(phone, contractor.session.user.email, PASSWORD);

  await phone.openTab('Clients');
  await expect(phone.getText('0 clients')).toBeVisible();
});

test('the data export reaches the share sheet', async ({ openApp }) => {
  const phone = await openApp(await registerContractor());
  await openMoreLink(phone, 'settings');

  await phone.tapText('Export my data');

  await expect
    .poll(() => phone.getPreviewState('lastShare'), { timeout: 60_000 })
    .toMatchObject({ name: expect.stringMatching(/^plomada_data_.*\.zip$/) });
});

test('deletion shows its receipt, clears the phone and blocks sign-in', async ({
  openApp,
}) => {
  const { client } = await createRequestedMilestone();
  const { id, email } = client.session.user;
  const phone = await openApp(client);
  await phone.openTab('Settings');

  await phone.tapText('Delete my account and data');
  await phone.fillField('Current password', PASSWORD);
  await phone.tapButton('Delete my account and data');
  await phone.tapButton('Delete for good');

  await expect(phone.getText('Deletion requested')).toBeVisible();
  await expect(phone.getText(/^Erased by \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(phone.getText('1 contract is kept for 6 years')).toBeVisible();
  await phone.tapButton('Done');
  await signIn(phone, email, PASSWORD);
  await expect(phone.getText('The e-mail or password is wrong.')).toBeVisible();
  expect(
    await phone.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain(id);
});

test('a client opens the contract of an erased contractor', async ({
  openApp,
}) => {
  const phone = await openApp(await createRetainedContract());
  await phone.openTab('Settings');

  await phone.tapText('Retained contracts');
  await phone.tapText('Ruzafa flat');
  await expect(phone.getText(/^B12345674/)).toBeVisible();
  await phone.tapText('On signing');

  await expect(phone.getText(/· 1\sDec/)).toBeVisible();
});
