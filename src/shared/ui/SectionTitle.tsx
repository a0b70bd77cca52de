import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = { title: string; trailing?: ReactNode };

export function SectionTitle({ title, trailing }: Props) {
  return (
    <View className="mt-2 flex-row items-center justify-between gap-3">
      <Text variant="overline" role="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
