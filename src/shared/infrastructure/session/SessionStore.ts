import { createStore } from '@/shared/createStore';
import type { StackRoute } from '@/shared/navigation';
import type { DeviceServices } from '@/shared/ports';
import { api, type Schemas } from '../api';
import { getToken, setCredentials } from '../api/http';
import { getCacheKey } from '../query/cachePersistence';

const USER_KEY = 'session/user';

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

  constructor(private readonly services: DeviceServices) {}

  async restoreSession() {
    const [token, userJson] = await Promise.all([
      this.services.tokenStore.getToken(),
      this.services.keyValueStore.getItem(USER_KEY),
    ]);
    const isSignedIn = token !== null && userJson !== null;
    this.applyToken(isSignedIn ? token : null);
    this.state.setValue({
      user: isSignedIn ? (JSON.parse(userJson) as User) : null,
    });
  }

  isSignedIn(userId: string): boolean {
    return this.state.getValue()?.user?.id === userId;
  }

  /** Signs in, or replaces the token of the current user. */
  startSession = async (
    { token, user }: Schemas['SessionResponse'],
    initialRoute?: StackRoute,
  ) => {
    this.applyToken(token);
    await this.services.tokenStore.setToken(token);
    await this.services.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
    this.state.setValue({ user, initialRoute });
  };

  updateUser = async (user: User) => {
    await this.services.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
    this.state.setValue({ user });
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
    const { tokenStore, keyValueStore, fileSystem } = this.services;
    const user = this.state.getValue()?.user;
    this.applyToken(null);
    this.state.setValue({ ...details, user: null });
    await Promise.all([
      tokenStore.clearToken(),
      keyValueStore.removeItem(USER_KEY),
      user && keyValueStore.removeItem(getCacheKey(user.id)),
      fileSystem.clearCache(),
    ]);
  };

  /** Ends the session here at once, and on the server if it is reachable. */
  signOut = async () => {
    await Promise.allSettled([api.post('/auth/logout'), this.endSession()]);
  };

  private applyToken(token: string | null) {
    const onUnauthorized = () => void this.endSession({ hasExpired: true });
    setCredentials(token === null ? null : { token, onUnauthorized });
  }
}
