import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { IconTile, Row, type RowProps, Text } from '@/shared/ui';
import type { LessonSummary } from '../api';

type Props = Pick<RowProps, 'trailing' | 'onPress'> & {
  lesson: LessonSummary & { isDone?: boolean };
  index: number;
};

export function LessonRow({ lesson, index, ...row }: Props) {
  const { t } = useTranslation();
  const details = [
    lesson.isDone && t('training.done'),
    t('training.readingTime', { count: lesson.readingMinutes }),
    lesson.hasVideo && t('training.video'),
  ];
  const numberTile = (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-xl bg-info-fill"
    >
      <Text variant="label" color="info" maxFontSizeMultiplier={1.2}>
        {index + 1}
      </Text>
    </View>
  );

  return (
    <Row
      {...row}
      title={lesson.title}
      caption={joinCaption(details)}
      leading={
        lesson.isDone ? <IconTile icon={Check} tone="success" /> : numberTile
      }
    />
  );
}
