import { createStore } from '@/shared/createStore';
import type { StackRoute } from '@/shared/navigation';
import type { DeviceServices } from '@/shared/ports';
import { toastStore } from '@/shared/ui/toast';
import { api, type Schemas } from '../api';
import { getToken, setCredentials } from '../api/http';
import { getCacheKey } from '../query/cachePersistence';

const USER_KEY = 'session/user';

type Session = Schemas['SessionResponse'];
export type User = Schemas['UserResponse'];

export type SessionState = {
  user: User | null;
  /** The screen to open on top of the home screen. */
  initialRoute?: StackRoute;
  /** The server ended the session; the user did not. */
  hasExpired?: boolean;
};

/** The signed-in user. The state is null until `restoreSession` resolves. */
export class SessionStore {
  readonly state = createStore<SessionState | null>(null);
  private lastStorageTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: DeviceServices) {}

  async restoreSession() {
    const [token, userJson] = await Promise.all([
      this.services.tokenStore.getToken(),
      this.services.keyValueStore.getItem(USER_KEY),
    ]);
    if (token === null || userJson === null) {
      setCredentials(null);
      this.state.setValue({ user: null });
    } else {
      this.applySession({ token, user: JSON.parse(userJson) as User });
    }
  }

  isSignedIn(userId: string): boolean {
    return this.state.getValue()?.user?.id === userId;
  }

  /** Signs in, or replaces the token of the current user. */
  startSession = async (session: Session, initialRoute?: StackRoute) => {
    this.applySession(session, initialRoute);
    await this.storeInOrder(async ({ tokenStore, keyValueStore }) => {
      await keyValueStore.setItem(USER_KEY, JSON.stringify(session.user));
      await tokenStore.setToken(session.token);
    });
  };

  /** Ignores a late response about a user who has left. */
  updateUser = async (user: User) => {
    if (this.isSignedIn(user.id)) {
      this.state.setValue({ user });
      await this.storeInOrder(({ keyValueStore }) =>
        keyValueStore.setItem(USER_KEY, JSON.stringify(user)),
      );
    }
  };

  renewSession = async () => {
    const token = getToken();
    const session = await api.post('/auth/refresh');
    if (getToken() === token) {
      await this.startSession(session, this.state.getValue()?.initialRoute);
    }
  };

  /** Forgets the session and its caches on this phone. The user's queue stays for their next sign-in. */
  endSession = async (details: Omit<SessionState, 'user'> = {}) => {
    const user = this.state.getValue()?.user;
    setCredentials(null);
    toastStore.setValue(null);
    this.state.setValue({ ...details, user: null });
    await this.storeInOrder(services =>
      Promise.all([
        services.tokenStore.clearToken(),
        services.keyValueStore.removeItem(USER_KEY),
        user && services.keyValueStore.removeItem(getCacheKey(user.id)),
        services.fileSystem.clearCache(),
        services.notifier.clearNotifications(),
      ]),
    );
  };

  /** Ends the session here at once, and on the server if it is reachable. */
  signOut = async () => {
    await Promise.allSettled([api.post('/auth/logout'), this.endSession()]);
  };

  private applySession({ token, user }: Session, initialRoute?: StackRoute) {
    const onUnauthorized = () => void this.endSession({ hasExpired: true });
    setCredentials({ userId: user.id, token, onUnauthorized });
    this.state.setValue({ user, initialRoute });
  }

  /** A renewal that is still being stored must not outlast a sign-out. */
  private storeInOrder(task: (services: DeviceServices) => Promise<unknown>) {
    const runTask = () => task(this.services);
    this.lastStorageTask = this.lastStorageTask.then(runTask, runTask);
    return this.lastStorageTask;
  }
}
