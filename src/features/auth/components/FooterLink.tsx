import { View } from 'react-native';
import { Button, Text } from '@/shared/ui';

type Props = { question: string; label: string; onPress: () => void };

export function FooterLink({ question, label, onPress }: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text color="muted-foreground">{question}</Text>
      <Button variant="link" label={label} onPress={onPress} />
    </View>
  );
}
