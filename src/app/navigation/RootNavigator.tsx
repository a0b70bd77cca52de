import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { SignInScreen, useInviteLinks } from '@/features/auth';
import { BudgetEffects } from '@/features/budgets';
import { MessageEffects } from '@/features/messages';
import { NotificationEffects } from '@/features/notifications';
import { OfflinePrefetch, SyncBanner } from '@/features/offline';
import { useStore } from '@/shared/createStore';
import { useSession } from '@/shared/infrastructure/session';
import type { Audience, StackParamList } from '@/shared/navigation';
import { ScreenBannerContext, useTheme } from '@/shared/ui';
import { FEATURE_SCREENS } from './featureScreens';
import { HomeTabs } from './HomeTabs';
import { ScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<StackParamList>();
const SYNC_BANNER = <SyncBanner />;

/** The first screen, and the work that continues below every other one. */
function HomeScreen() {
  const role = useStore(useSession().state)?.user?.role;
  useInviteLinks();
  if (!role) {
    return <SignInScreen />;
  }
  return (
    <>
      <HomeTabs />
      {role === 'contractor' && <BudgetEffects />}
      {role !== 'operator' && (
        <>
          <MessageEffects />
          <NotificationEffects />
          <OfflinePrefetch />
        </>
      )}
    </>
  );
}

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.primary,
    },
  };
}

export function RootNavigator() {
  const { user, initialRoute } = useStore(useSession().state) ?? {};
  const audience: Audience = user?.role ?? 'signedOut';

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={
        initialRoute && { routes: [{ name: 'Home' }, initialRoute] }
      }
    >
      <ScreenBannerContext value={user ? SYNC_BANNER : null}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => (
            <ScreenLayout>{children}</ScreenLayout>
          )}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          {FEATURE_SCREENS.filter(({ audiences }) =>
            audiences.includes(audience),
          ).map(({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              // With `card` set explicitly, iOS would push the screen underneath an open modal.
              options={
                isModal ? { presentation: 'fullScreenModal' } : undefined
              }
            />
          ))}
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
