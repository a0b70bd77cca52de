import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, StubFailure } from '@/testing';
import type { RenderOptions } from '@/testing/renderScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DeletionReceiptScreen } from '../screens/DeletionReceiptScreen';
import { createStoreWithQueuedWrite, listQueuedWrites } from './queuedWrite';
import { SignedInOnly } from './SignedInOnly';

const TERMS = {
  completesBy: '2027-02-09T12:00:00Z',
  retainedContractCount: 2,
  retentionYears: 6,
};
const DELETE_LABEL = 'Delete my account and data';

function renderDeletion({ routes, ...options }: RenderOptions) {
  return renderScreen(
    <SignedInOnly>
      <DeleteAccountScreen />
    </SignedInOnly>,
    {
      ...options,
      routes: { 'GET /account/deletion-terms': TERMS, ...routes },
    },
  );
}

async function submitDeletion(answer: string) {
  fireEvent.changeText(screen.getByLabelText('Current password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: DELETE_LABEL }));
  fireEvent.press(await screen.findByRole('button', { name: answer }));
}

test('keeping the account sends no request', async () => {
  const requestDeletion = jest.fn();
  await renderDeletion({
    routes: { 'POST /account/deletion': requestDeletion },
  });

  await submitDeletion('Keep my account');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: DELETE_LABEL })).toBeEnabled(),
  );
  expect(requestDeletion).not.toHaveBeenCalled();
});

test('a confirmed deletion clears the token, the queue and the cache', async () => {
  const keyValueStore = await createStoreWithQueuedWrite();
  const { services } = await renderDeletion({
    routes: { 'POST /account/deletion': TERMS },
    services: { keyValueStore },
  });

  await submitDeletion('Delete for good');

  await waitFor(async () =>
    expect(await keyValueStore.getAllKeys()).toEqual([]),
  );
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(services.fileSystem.clearCache).toHaveBeenCalled();
});

test('a wrong password keeps the queue', async () => {
  const keyValueStore = await createStoreWithQueuedWrite();
  const fieldErrors = { password: 'This password is wrong.' };
  await renderDeletion({
    routes: { 'POST /account/deletion': new StubFailure(422, { fieldErrors }) },
    services: { keyValueStore },
  });

  await submitDeletion('Delete for good');

  await screen.findByText(fieldErrors.password);
  expect(await listQueuedWrites(keyValueStore)).toHaveLength(1);
});

test('deletion is disabled offline', async () => {
  await renderDeletion({ isOnline: false });

  expect(screen.getByRole('button', { name: DELETE_LABEL })).toBeDisabled();
});

test('the receipt states the date and what is kept', async () => {
  const params = { email: 'vicent@plomada.example', terms: TERMS };
  await renderScreen(<DeletionReceiptScreen route={{ params }} />, {
    audience: 'signedOut',
  });

  expect(screen.getByText('Erased by 9 Feb 2027')).toBeOnTheScreen();
  expect(
    screen.getByText('2 contracts are kept for 6 years'),
  ).toBeOnTheScreen();
});
