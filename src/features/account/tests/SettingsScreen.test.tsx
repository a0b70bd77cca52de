import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser, createPage, renderScreen, StubFailure } from '@/testing';
import type { RenderOptions } from '@/testing/renderScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignedInOnly } from './SignedInOnly';
import { createStoreWithQueuedWrite, listQueuedWrites } from './queuedWrite';

const USER = buildUser('contractor');
const UNCONFIRMED_USER = {
  ...USER,
  email: 'new@plomada.example',
  isEmailConfirmed: false,
};

function renderSettings({ routes, ...options }: RenderOptions = {}) {
  return renderScreen(<SettingsScreen />, {
    ...options,
    routes: { 'GET /account/retained-contracts': createPage([]), ...routes },
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function changePassword() {
  fireEvent.press(screen.getByText('Change password'));
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Save password');
}

test.each([
  ['contractor', ['Company profile', 'Notifications']],
  ['client', ['Notifications']],
  ['operator', []],
] as const)('a %s has the links %j', async (audience, expectedLinks) => {
  await renderSettings({ audience });

  const links = ['Company profile', 'Notifications'].filter(title =>
    screen.queryByText(title),
  );

  expect(links).toEqual(expectedLinks);
});

test('a saved profile shows at once', async () => {
  await renderSettings({
    routes: { 'PUT /account/profile': ({ body }) => ({ ...USER, ...body }) },
  });

  fireEvent.press(screen.getByText(USER.name));
  await fillField('Phone', '612345678');
  await pressButton('Save');

  expect(
    await screen.findByText('Contractor · 612 34 56 78'),
  ).toBeOnTheScreen();
});

test('changing the address asks for the code that was sent to it', async () => {
  await renderSettings({ routes: { 'PUT /account/email': UNCONFIRMED_USER } });

  fireEvent.press(screen.getByText(USER.email));
  await fillField('New e-mail address', UNCONFIRMED_USER.email);
  await fillField('Current password', 'old password');
  await pressButton('Change address');

  expect(
    await screen.findByText('We sent a 6-digit code to new@plomada.example'),
  ).toBeOnTheScreen();
});

test('the right code removes the unconfirmed mark', async () => {
  await renderSettings({
    routes: {
      'POST /auth/refresh': { token: 'token', user: UNCONFIRMED_USER },
      'POST /auth/confirm-email': USER,
    },
  });

  fireEvent.press(await screen.findByText(/^Confirm your e-mail address to/));
  await fillField('Code', '123456');
  await pressButton('Confirm address');

  await screen.findByText('E-mail address confirmed');
  expect(screen.queryByText(/^Unconfirmed/)).not.toBeOnTheScreen();
});

test('changing the password stores the new token', async () => {
  const { services } = await renderSettings({
    routes: { 'PUT /account/password': { token: 'new token', user: USER } },
  });

  await changePassword();

  await screen.findByText('Password changed');
  expect(await services.tokenStore.getToken()).toBe('new token');
});

test('a wrong current password shows at its field', async () => {
  const fieldErrors = { password: 'This password is wrong.' };
  await renderSettings({
    routes: { 'PUT /account/password': new StubFailure(422, { fieldErrors }) },
  });

  await changePassword();

  expect(await screen.findByText(fieldErrors.password)).toBeOnTheScreen();
});

test('choosing a language translates the screen', async () => {
  await renderSettings();

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText('Español'));

  expect(await screen.findByText('Idioma')).toBeOnTheScreen();
});

test('the export opens the share sheet once its file is ready', async () => {
  const pendingExport = {
    id: '1',
    state: 'pending',
    fileName: 'data.zip',
    url: null,
  };
  const { services } = await renderSettings({
    routes: {
      'POST /account/exports': pendingExport,
      'GET /account/exports/1': {
        ...pendingExport,
        state: 'ready',
        url: 'http://files.test/data.zip',
      },
    },
  });

  fireEvent.press(screen.getByText('Export my data'));

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/data.zip',
      name: 'data.zip',
      contentType: 'application/zip',
    }),
  );
});

test('a failed export says so', async () => {
  await renderSettings({
    routes: {
      'POST /account/exports': { id: '1', state: 'failed', url: null },
    },
  });

  fireEvent.press(screen.getByText('Export my data'));

  expect(
    await screen.findByText('We could not prepare your file. Try again.'),
  ).toBeOnTheScreen();
});

test('staying signed in keeps the queued writes', async () => {
  const keyValueStore = await createStoreWithQueuedWrite();
  await renderSettings({ isOnline: false, services: { keyValueStore } });

  await pressButton('Sign out');
  await screen.findByText('1 change has not been sent');
  await pressButton('Stay signed in');

  expect(await listQueuedWrites(keyValueStore)).toHaveLength(1);
});

test('signing out offline discards the queue and the token', async () => {
  const keyValueStore = await createStoreWithQueuedWrite();
  const { services } = await renderScreen(
    <SignedInOnly>
      <SettingsScreen />
    </SignedInOnly>,
    { isOnline: false, services: { keyValueStore } },
  );

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await waitFor(async () =>
    expect(await services.tokenStore.getToken()).toBeNull(),
  );
  expect(await listQueuedWrites(keyValueStore)).toEqual([]);
});
