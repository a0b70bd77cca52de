import { act, screen, waitFor } from '@testing-library/react-native';
import { MessagesTab } from '@/features/messages';
import type { Notifier } from '@/shared/ports';
import { createMemoryStore, fakeSocket, renderScreen } from '@/testing';
import { NotificationEffects } from '../components/NotificationEffects';
import type { Notification } from '../subjects';
import { buildNotification, COUNT_ROUTE } from './factories';

async function renderWithOpenThread(
  unread = { count: 0 },
  keyValueStore = createMemoryStore(),
) {
  const notifier = {
    requestPermission: jest.fn(async () => true),
    showNotification: jest.fn(async () => {}),
    clearNotifications: jest.fn(async () => {}),
    subscribeToPresses: jest.fn(() => () => {}),
  };
  const { onNavigate } = await renderScreen(
    <>
      <NotificationEffects />
      <MessagesTab projectId="open" />
    </>,
    {
      services: { notifier, keyValueStore },
      routes: {
        [COUNT_ROUTE]: () => ({ ...unread }),
        'GET /projects/open/messages': { items: [], senderIds: [] },
      },
    },
  );
  await screen.findByText('No messages yet');
  return { notifier: jest.mocked<Notifier>(notifier), onNavigate };
}

const receivePush = (fields: Partial<Notification>) =>
  act(async () =>
    fakeSocket.receiveEvent('notification:push', buildNotification(fields)),
  );

test.each([
  ['message', 'open', 0],
  ['message', 'other', 1],
  ['budget', 'open', 1],
] as const)(
  'a %s push of the %s project shows %d banners',
  async (category, projectId, expectedCount) => {
    const { notifier } = await renderWithOpenThread();

    await receivePush({ category, projectId });

    expect(notifier.showNotification).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a tap on the banner opens its subject', async () => {
  const { notifier, onNavigate } = await renderWithOpenThread();
  await receivePush({ category: 'payment' });
  const [banner] = notifier.showNotification.mock.lastCall!;
  const [reportPress] = notifier.subscribeToPresses.mock.lastCall!;

  await act(async () => reportPress(banner.data));

  expect(onNavigate.mock.calls[0][0].payload).toEqual({
    name: 'Milestone',
    params: { projectId: 'project', milestoneId: 'subject' },
  });
});

test('the permission is requested with the first notification', async () => {
  const unread = { count: 0 };
  const { notifier } = await renderWithOpenThread(unread);
  expect(notifier.requestPermission).not.toHaveBeenCalled();

  unread.count = 1;
  await act(async () => fakeSocket.receiveEvent('notification:new'));

  await waitFor(() => expect(notifier.requestPermission).toHaveBeenCalled());
});

test('the permission is not requested again after a restart', async () => {
  const keyValueStore = createMemoryStore();
  const first = await renderWithOpenThread({ count: 1 }, keyValueStore);
  await waitFor(() =>
    expect(first.notifier.requestPermission).toHaveBeenCalled(),
  );
  screen.unmount();

  const { notifier } = await renderWithOpenThread({ count: 1 }, keyValueStore);

  expect(notifier.requestPermission).not.toHaveBeenCalled();
});
