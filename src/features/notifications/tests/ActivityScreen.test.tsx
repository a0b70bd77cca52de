import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, fakeSocket, renderScreen } from '@/testing';
import { ActivityButton } from '../components/ActivityButton';
import { ActivityScreen } from '../screens/ActivityScreen';
import type { Notification } from '../subjects';
import { buildNotification, COUNT_ROUTE } from './factories';

function renderActivity(items: Notification[]) {
  const markRead = () => items.forEach(item => (item.readAt = item.createdAt));
  return renderScreen(<ActivityScreen />, {
    routes: {
      'GET /notifications': () => createPage(items.map(item => ({ ...item }))),
      [COUNT_ROUTE]: () => ({
        count: items.filter(item => !item.readAt).length,
      }),
      'POST /notifications/notification/read': markRead,
      'POST /notifications/read-all': markRead,
    },
  });
}

test('a tap opens the subject and marks the notification as read', async () => {
  const { onNavigate } = await renderActivity([buildNotification()]);

  fireEvent.press(await screen.findByLabelText(/^Unread, Budget v2 approved/));

  expect(onNavigate.mock.calls[0][0].payload.name).toBe('Budget');
  await screen.findByLabelText(/^Budget v2 approved/);
});

test('everything can be marked as read', async () => {
  await renderActivity([buildNotification(), buildNotification({ id: 'b' })]);

  fireEvent.press(await screen.findByText('Mark all as read'));

  await screen.findByText('You are up to date');
  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).toBeNull());
});

test('a new notification replaces the empty state without a refresh', async () => {
  const items: Notification[] = [];
  await renderActivity(items);
  await screen.findByText('Nothing has happened yet');

  items.push(buildNotification());
  await act(async () => fakeSocket.receiveEvent('notification:new'));

  expect(await screen.findByText('Budget v2 approved')).toBeOnTheScreen();
});

test('the bell announces the unread count and opens Activity', async () => {
  const { onNavigate } = await renderScreen(<ActivityButton />, {
    routes: { [COUNT_ROUTE]: { count: 3 } },
  });

  fireEvent.press(await screen.findByLabelText('Activity, 3 unread'));

  expect(onNavigate.mock.calls[0][0].payload.name).toBe('Activity');
});
