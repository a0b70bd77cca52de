import { PASSWORD } from './support/Account';
import {
  createInviteCode,
  createProject,
  readEmailCode,
  registerContractor,
  registerMember,
} from './support/factories';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function signIn(phone: Phone, email: string) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Sign in');
}

test('acceptance check 12: a client invited to one project sees only that one', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const projectA = await createProject(contractor, { name: 'Project A' });
  await createProject(contractor, {
    name: 'Project B',
    clientId: projectA.clientId,
  });
  const client = await registerMember(contractor, projectA.id);
  const phone = await openApp();

  await signIn(phone, client.session.user.email);

  await expect(phone.getText('Project A')).toBeVisible();
  await expect(phone.getText('Project B')).toHaveCount(0);
});

test('an e-mailed code resets the password and signs in', async ({
  openApp,
}) => {
  const { email } = (await registerContractor()).session.user;
  const phone = await openApp();

  await phone.tapButton('Forgot your password?');
  await phone.fillField('E-mail', email);
  await phone.tapButton('Send code');
  await phone.fillField('Code', await readEmailCode(email, /Reset/));
  await phone.fillField('New password', 'another password');
  await phone.tapButton('Save and sign in');

  await expect(phone.page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test('a used invite code shows an error and keeps the input', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const member = await registerMember(
    contractor,
    (await createProject(contractor)).id,
  );
  const inviteCode = await createInviteCode(
    contractor,
    (await createProject(contractor)).id,
  );
  await member.post('/invites/redeem', { inviteCode });
  const phone = await openApp();

  await phone.tapButton('I have an invite code');
  await phone.fillField('Invite code', inviteCode);
  await phone.tapButton('Continue');

  await expect(phone.getText(/This code has already been used/)).toBeVisible();
  await expect(phone.getField('Invite code')).toHaveValue(inviteCode);
});

test('a signed-in client adds a second project with a code', async ({
  openApp,
}) => {
  const contractor = await registerContractor();
  const client = await registerMember(
    contractor,
    (await createProject(contractor)).id,
  );
  const secondProject = await createProject(contractor, {
    name: 'Beach house',
  });
  const phone = await openApp(client);

  await phone.tapButton('Add a project');
  await phone.fillField(
    'Invite code',
    await createInviteCode(contractor, secondProject.id),
  );
  await phone.tapButton('Continue');

  await expect(
    phone.page.getByRole('heading', { name: 'Beach house' }),
  ).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ openApp }) => {
  const contractor = await registerContractor();
  const phone = await openApp(contractor);
  await phone.openTab('Projects');

  await contractor.post('/auth/logout');

  await expect(phone.getText(/Your session has ended/)).toBeVisible();
});
