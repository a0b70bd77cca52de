import type { PropsWithChildren } from 'react';
import { useStore } from '@/shared/createStore';
import { useSession } from '@/shared/infrastructure/session';

/** Unmounts its children when the session ends, as the app's navigator does. */
export function SignedInOnly({ children }: PropsWithChildren) {
  return useStore(useSession().state)?.user ? children : null;
}
