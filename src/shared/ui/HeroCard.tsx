import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  value: string;
  caption?: string;
}>;

/** The blue card with a screen's main figure. `children` share a row below a divider. */
export function HeroCard({ title, value, caption, children }: Props) {
  return (
    <View className="gap-3 rounded-2xl bg-primary px-5 py-4">
      <View>
        <Text variant="overline" color="on-primary">
          {title}
        </Text>
        <Text
          variant="hero"
          color="on-primary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
        {!!caption && (
          <Text variant="caption" color="on-primary">
            {caption}
          </Text>
        )}
      </View>
      {children && (
        <View className="flex-row gap-3 border-t border-on-primary/20 pt-3">
          {children}
        </View>
      )}
    </View>
  );
}
