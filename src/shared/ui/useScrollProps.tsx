import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/shared/infrastructure/query/useIsOnline';
import { useTheme } from './theme/useTheme';

export const GUTTER = 20;

export type ScrollOptions = {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Room below the content, for a floating button. */
  bottomSpace?: number;
};

/** The padding, keyboard behaviour and refresh control of everything that scrolls. */
export function useScrollProps({ onRefresh, bottomSpace = 0 }: ScrollOptions) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      paddingBottom: GUTTER + insets.bottom + bottomSpace,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={startRefresh}
        tintColor={colors['muted-foreground']}
        colors={[colors.primary]}
      />
    ),
  };
}
