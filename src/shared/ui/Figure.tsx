import { View } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme/useTheme';

type Props = {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** On the blue card. */
  isOnPrimary?: boolean;
};

/** A labelled amount that shares a row equally with its neighbours. */
export function Figure({ label, value, valueColor, isOnPrimary }: Props) {
  const color = isOnPrimary ? 'on-primary' : undefined;
  return (
    <View className="flex-1">
      <Text variant="caption" color={color}>
        {label}
      </Text>
      <Text
        variant={isOnPrimary ? 'heading' : 'label'}
        color={color ?? valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}
