import { useColorScheme } from 'react-native';
import { useStore } from '@/shared/createStore';
import { preferencesStore } from '@/shared/infrastructure/preferences';
import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** `colors` is for props that take no class, such as an icon's or a chart's. */
export function useTheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = useStore(preferencesStore);
  const colorScheme: 'light' | 'dark' =
    theme === 'system' ? systemScheme : theme;
  return { colorScheme, colors: palette[colorScheme] };
}
