import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { formatPercent } from '@/shared/i18n/format';
import { Card, IconTile, ProgressBar, Text } from '@/shared/ui';

type Props = { title: string; message: string; percent: number };

export function ProgressCard({ title, message, percent }: Props) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileSpreadsheet} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
        <Text variant="heading" isTabular>
          {formatPercent(Math.round(percent))}
        </Text>
      </View>
      <ProgressBar percent={percent} label={title} />
    </Card>
  );
}
