import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupByChapter } from '@/shared/domain/chapters';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { Card, IconTile, PendingPill, Pill, Text } from '@/shared/ui';
import type { Estimate } from '../api';
import { EstimateRates } from './EstimateRates';

type Props = { estimate: Estimate; onPress: () => void };

export function EstimateCard({ estimate, onPress }: Props) {
  const { t } = useTranslation();
  const { id, name, lines, isExample } = estimate;
  const chapterNames = groupByChapter(lines).flatMap(
    chapter => chapter.name ?? [],
  );
  const captionParts = [
    t('estimates.lineCount', { count: lines.length }),
    chapterNames.join(', '),
  ];
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Ruler} tone={isExample ? 'neutral' : 'info'} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinCaption(captionParts)}
          </Text>
        </View>
        {isExample && <Pill label={t('estimates.example')} tone="warning" />}
        <PendingPill recordId={id} />
      </View>
      <EstimateRates lines={lines} />
    </Card>
  );
}
