import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import palette from './palette.json';
import { useTheme } from './useTheme';

function toRgbChannels(hex: string): string {
  return [1, 3, 5].map(i => parseInt(hex.slice(i, i + 2), 16)).join(' ');
}

function createVariables(colors: Record<string, string>) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hex]) => [
        `--color-${name}`,
        toRgbChannels(hex),
      ]),
    ),
  );
}

const VARIABLES = {
  light: createVariables(palette.light),
  dark: createVariables(palette.dark),
};

/** The root of a native window: the app's, or a `Modal`'s. It defines the colour variables. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { colorScheme } = useTheme();
  return (
    <GestureHandlerRootView>
      <View className="flex-1" style={VARIABLES[colorScheme]}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}
