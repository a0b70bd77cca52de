import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What every screen shows below its header: the sync status of the signed-in user. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function Screen({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {use(ScreenBannerContext)}
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The last child of a `Screen`: its primary action, above the home bar and the keyboard. */
export function BottomBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="gap-2.5 border-t border-border bg-card px-5 pt-3"
      style={{ paddingBottom: Math.max(isAboveTabBar ? 0 : insets.bottom, 12) }}
    >
      {children}
    </View>
  );
}
