import { buildUser } from '@/testing';
import { createMemoryServices } from '@/testing/memoryServices';
import { SessionStore } from '../SessionStore';

const SESSION = { token: 'token', user: buildUser('contractor') };

function createSessionStore() {
  const { services } = createMemoryServices(true);
  return { services, session: new SessionStore(services) };
}

test('a sign-out outlasts a session that is still being stored', async () => {
  const { services, session } = createSessionStore();

  await Promise.all([session.startSession(SESSION), session.endSession()]);

  expect(session.state.getValue()?.user).toBeNull();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('a late profile of the previous user is ignored', async () => {
  const { session } = createSessionStore();
  await session.startSession(SESSION);

  await session.updateUser(buildUser('client'));

  expect(session.state.getValue()?.user).toEqual(SESSION.user);
});

test('ending the session clears the notification tray', async () => {
  const { services, session } = createSessionStore();
  await session.startSession(SESSION);

  await session.endSession();

  expect(services.notifier.clearNotifications).toHaveBeenCalled();
});
