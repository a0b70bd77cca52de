import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A muted row of `Figure`s inside a card. */
export function FigurePanel({ children }: PropsWithChildren) {
  return (
    <View className="flex-row gap-3 rounded-xl bg-muted px-3 py-2.5">
      {children}
    </View>
  );
}
