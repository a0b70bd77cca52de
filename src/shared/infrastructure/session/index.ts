import { createRequiredContext } from '@/shared/createRequiredContext';
import type { SessionStore, User } from './SessionStore';

export { type SessionState, SessionStore, type User } from './SessionStore';

export const [SessionProvider, useSession] =
  createRequiredContext<SessionStore>('Session');

/** `useCurrentUser` is available on the screens of a signed-in user. */
export const [CurrentUserProvider, useCurrentUser] =
  createRequiredContext<User>('CurrentUser');
