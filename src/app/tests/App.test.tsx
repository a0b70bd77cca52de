import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Audience } from '@/shared/navigation';
import {
  buildProject,
  createPage,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import { prepareDevice } from '@/testing/renderScreen';
import { App } from '../App';

const PORTAL_PROJECT = {
  ...buildProject(),
  companyName: 'Reformas Albiol',
  companyPhone: null,
  latestPhoto: null,
  payments: { paid: '400.00', outstanding: '810.00' },
  sentBudgets: [],
  awaitingMilestoneIds: [],
};
const ROUTES = {
  'GET /projects': createPage([buildProject()]),
  'GET /portal/projects': createPage([PORTAL_PROJECT]),
};

async function renderApp(audience: Audience, routes: StubRoutes = {}) {
  const device = await prepareDevice({
    audience,
    routes: { ...ROUTES, ...routes },
  });
  await renderAsync(
    <App services={device.services} apiUrl="http://api.test" />,
  );
  return device;
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

test("a contractor's project has a Money tab", async () => {
  await renderApp('contractor');

  await pressText('Projects');
  await pressText('Ruzafa flat');

  expect(await screen.findByRole('tab', { name: 'Money' })).toBeOnTheScreen();
  expect(screen.getByText('Elena Soler · In progress · 62%')).toBeOnTheScreen();
});

test("a client's project has no Money tab", async () => {
  await renderApp('client');

  await pressText('Ruzafa flat');

  expect(
    await screen.findByRole('tab', { name: 'Milestones' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Money' })).not.toBeOnTheScreen();
});

test('More leads to the estimates', async () => {
  await renderApp('contractor');

  await pressText('More');
  await pressText('Estimates');

  expect(
    await screen.findByRole('heading', { name: 'Estimates' }),
  ).toBeOnTheScreen();
});

test('the offline banner opens the list of queued writes', async () => {
  const { setIsOnline } = await renderApp('client');
  await screen.findByText('Ruzafa flat');
  await setIsOnline(false);

  await pressText('Offline · showing saved data');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a 401 returns to sign-in and forgets the token', async () => {
  const { services } = await renderApp('client', {
    'POST /auth/refresh': new StubFailure(401, {}),
  });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('an invite link opens the code screen with its code', async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  await renderApp('signedOut');
  await screen.findByText('Plomada');
  const url = 'plomada://invite/K7M29XQ4';

  act(() =>
    jest
      .mocked(Linking.addEventListener)
      .mock.calls.forEach(([, listener]) => listener({ url })),
  );

  await waitFor(() =>
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M29XQ4'),
  );
});
