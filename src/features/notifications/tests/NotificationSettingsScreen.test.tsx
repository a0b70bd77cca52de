import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildUser,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';

const SAVE_ROUTE = 'PUT /notification-preferences';
const BUDGET = {
  category: 'budget',
  isPushEnabled: true,
  isEmailEnabled: true,
  canEmail: true,
};

async function renderSettings(routes: StubRoutes = {}, isGranted = true) {
  const notifier = {
    requestPermission: async () => isGranted,
    showNotification: async () => {},
    clearNotifications: jest.fn(async () => {}),
    subscribeToPresses: () => () => {},
  };
  const result = await renderScreen(<NotificationSettingsScreen />, {
    services: { notifier },
    routes: {
      'GET /notification-preferences': { items: [BUDGET] },
      [SAVE_ROUTE]: () => undefined,
      ...routes,
    },
  });
  await screen.findByText('Budgets');
  return result;
}

test('a switch saves its own channel', async () => {
  const { requests } = await renderSettings();

  fireEvent(screen.getByLabelText('Budgets by e-mail'), 'valueChange', false);

  await waitFor(() =>
    expect(requests.find(({ route }) => route === SAVE_ROUTE)?.body).toEqual({
      ...BUDGET,
      isEmailEnabled: false,
    }),
  );
});

test('a switch moves back when the save fails', async () => {
  await renderSettings({
    [SAVE_ROUTE]: new StubFailure(503, { message: 'Try later.' }),
  });

  fireEvent(screen.getByLabelText('Budgets'), 'valueChange', false);

  await screen.findByText('Try later.');
  await waitFor(() => expect(screen.getByLabelText('Budgets')).toBeChecked());
});

test("a blocked permission offers the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderSettings({}, false);

  fireEvent.press(await screen.findByText(/^Your phone blocks notifications/));

  expect(openSettings).toHaveBeenCalled();
});

test('an unconfirmed address leads to Settings', async () => {
  const user = { ...buildUser('contractor'), isEmailConfirmed: false };
  const { onNavigate } = await renderSettings({
    'POST /auth/refresh': { token: 'token', user },
  });

  fireEvent.press(await screen.findByText(/^Confirm vicent@/));

  expect(onNavigate.mock.calls[0][0].payload.name).toBe('Settings');
});
