import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

/** A screen's scrolling body: the gutter, and 12 pt between its children. */
export function ScrollContent({
  children,
  ...options
}: PropsWithChildren<ScrollOptions>) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(options);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: 12 }]}
    >
      {children}
    </ScrollView>
  );
}
