import { focusManager, onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState, StatusBar, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from '@/shared/createStore';
import { setApiUrl } from '@/shared/infrastructure/api/http';
import { restorePreferences } from '@/shared/infrastructure/preferences';
import { SessionProvider, SessionStore } from '@/shared/infrastructure/session';
import { type DeviceServices, DeviceServicesProvider } from '@/shared/ports';
import { ThemeRoot, useTheme } from '@/shared/ui';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInProviders, SignedOutProviders } from './SessionProviders';

type Props = PropsWithChildren<{ services: DeviceServices; apiUrl: string }>;

/** Returns the function that unsubscribes. */
function reportDeviceStateToQueries({ network }: DeviceServices) {
  onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  const subscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

function SessionGate({ services, apiUrl, children }: Props) {
  const [session] = useState(() => new SessionStore(services));
  const [startupError, setStartupError] = useState<unknown>(null);
  const state = useStore(session.state);

  useEffect(() => {
    setApiUrl(apiUrl);
    restorePreferences(services.keyValueStore)
      .then(() => session.restoreSession())
      .catch(setStartupError);
    return reportDeviceStateToQueries(services);
  }, [services, apiUrl, session]);

  if (startupError) {
    throw startupError;
  }
  return (
    <SessionProvider value={session}>
      {state?.user && (
        <SignedInProviders
          key={state.user.id}
          user={state.user}
          apiUrl={apiUrl}
        >
          {children}
        </SignedInProviders>
      )}
      {state && !state.user && (
        <SignedOutProviders key={state.initialRoute?.name}>
          {children}
        </SignedOutProviders>
      )}
    </SessionProvider>
  );
}

/** Mounts `children` once the stored session is read, and again whenever the user changes. */
export function AppProviders(props: Props) {
  const { colorScheme } = useTheme();
  return (
    <DeviceServicesProvider value={props.services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          <StatusBar
            barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
          />
          <View className="flex-1 bg-background">
            <ErrorBoundary>
              <SessionGate {...props} />
            </ErrorBoundary>
          </View>
        </ThemeRoot>
      </SafeAreaProvider>
    </DeviceServicesProvider>
  );
}
