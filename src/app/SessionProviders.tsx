import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/shared/infrastructure/query';
import { createPersistOptions } from '@/shared/infrastructure/query/cachePersistence';
import { createQueryClient } from '@/shared/infrastructure/query/queryClient';
import { QueueProvider } from '@/shared/infrastructure/queue';
import { SocketProvider } from '@/shared/infrastructure/realtime';
import {
  CurrentUserProvider,
  type User,
  useSession,
} from '@/shared/infrastructure/session';
import { useDeviceServices } from '@/shared/ports';

export function SignedOutProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Renews the token on opening, and tells the server the language for notifications. */
function useSessionRenewal() {
  const session = useSession();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      // The current token stays valid after a failure, and a 401 signs the user out.
      session.renewSession().catch(() => {});
    }
  }, [session, language, isOnline]);
}

/** The cache, socket and write queue of one user. */
export function SignedInProviders({
  user,
  apiUrl,
  children,
}: PropsWithChildren<{ user: User; apiUrl: string }>) {
  const session = useSession();
  const { keyValueStore } = useDeviceServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(keyValueStore, user.id, () =>
      session.isSignedIn(user.id),
    ),
  );
  useSessionRenewal();

  return (
    <CurrentUserProvider value={user}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
      >
        <SocketProvider apiUrl={apiUrl}>
          <QueueProvider userId={user.id}>{children}</QueueProvider>
        </SocketProvider>
      </PersistQueryClientProvider>
    </CurrentUserProvider>
  );
}
