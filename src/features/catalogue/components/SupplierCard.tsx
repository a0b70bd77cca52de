import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '@/shared/ui';

type Props = {
  name: string;
  caption: string;
  conditions: string;
  badge?: ReactNode;
  onPress: () => void;
};

export function SupplierCard({
  name,
  caption,
  conditions,
  badge,
  onPress,
}: Props) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {badge ?? <Icon icon={ChevronRight} color="muted-foreground" />}
      </View>
      {conditions !== '' && (
        <View className="rounded-xl bg-muted px-3 py-2.5">
          <Text variant="caption" color="foreground">
            {conditions}
          </Text>
        </View>
      )}
    </Card>
  );
}
