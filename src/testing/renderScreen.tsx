import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppProviders } from '@/app/AppProviders';
import { ScreenLayout } from '@/app/navigation/ScreenLayout';
import type { User } from '@/shared/infrastructure/session';
import type { Audience } from '@/shared/navigation';
import type { DeviceServices } from '@/shared/ports';
import { toastStore } from '@/shared/ui/toast';
import { createMemoryServices } from './memoryServices';
import { type StubRoutes, stubServer } from './stubServer';

const Stack = createNativeStackNavigator();

export type RenderOptions = {
  audience?: Audience;
  routes?: StubRoutes;
  isOnline?: boolean;
  services?: Partial<DeviceServices>;
};

export function buildUser(role: User['role']): User {
  return {
    id: `${role}-user`,
    role,
    name: 'Vicent Albiol',
    email: 'vicent@plomada.example',
    isEmailConfirmed: true,
    phone: null,
    language: 'en',
  };
}

/** Stubs the server, and returns a device that holds the session of `audience`. */
export async function prepareDevice(options: RenderOptions) {
  const { audience = 'contractor', isOnline = true } = options;
  const memory = createMemoryServices(isOnline);
  const services = { ...memory.services, ...options.services };
  const session =
    audience === 'signedOut'
      ? null
      : { token: 'token', user: buildUser(audience) };
  if (session) {
    await services.tokenStore.setToken(session.token);
    await services.keyValueStore.setItem(
      'session/user',
      JSON.stringify(session.user),
    );
  }
  const requests = stubServer({
    ...(session && { 'POST /auth/refresh': session }),
    ...options.routes,
  });
  toastStore.setValue(null);

  return {
    services,
    requests,
    setIsOnline: (value: boolean) =>
      act(async () => memory.onlineStore.setValue(value)),
  };
}

/** Renders `element` with the app's real providers and hooks, over a stubbed server and device. */
export async function renderScreen(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const device = await prepareDevice(options);
  /** Receives each navigation action that leaves the screen. */
  const onNavigate = jest.fn();

  render(
    <AppProviders services={device.services} apiUrl="http://api.test">
      <NavigationContainer onUnhandledAction={onNavigate}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest">
            {() => (
              <ScreenLayout>
                <View testID="screen-under-test">{element}</View>
              </ScreenLayout>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByTestId('screen-under-test');

  return { ...device, onNavigate };
}
