import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

type Props = PropsWithChildren<{
  onPress?: () => void;
  /** No padding or gap, for content that reaches the edges. */
  isFlush?: boolean;
  className?: string;
}>;

export function Card({ onPress, isFlush, className, children }: Props) {
  const classes = clsx(
    'overflow-hidden rounded-2xl border border-border bg-card',
    !isFlush && 'gap-3 p-4',
    className,
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(classes, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  ) : (
    <View className={classes}>{children}</View>
  );
}
