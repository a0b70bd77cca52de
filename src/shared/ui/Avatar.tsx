import { View } from 'react-native';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full bg-info-fill"
    >
      <Text weight="semibold" color="info" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
