import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, ProgressBar, Text } from '@/shared/ui';
import type { Course } from '../api';
import { CourseCover } from './CourseCover';

type Props = { course: Course & { doneCount?: number }; onPress?: () => void };

/** In a list the card is pressable and short; on the course's own screen it shows everything. */
export function CourseCard({ course, onPress }: Props) {
  const { t } = useTranslation();
  const { lessons, doneCount = 0 } = course;
  const count = lessons.length;
  const isCompleted = count > 0 && doneCount === count;
  const minutes = lessons.reduce(
    (sum, lesson) => sum + lesson.readingMinutes,
    0,
  );

  return (
    <Card isFlush onPress={onPress}>
      <CourseCover cover={course.cover} className={onPress ? 'h-28' : 'h-36'} />
      <View className="gap-3 p-4">
        <View className="gap-1">
          <Text variant="heading">{course.title}</Text>
          {!!course.summary && (
            <Text color="muted-foreground" numberOfLines={onPress && 2}>
              {course.summary}
            </Text>
          )}
        </View>
        {doneCount > 0 && (
          <View className="flex-row items-center gap-3">
            <ProgressBar
              label={t('training.progress')}
              percent={(100 * doneCount) / count}
              fillClassName={isCompleted ? 'bg-success-bar' : 'bg-primary'}
              className="flex-1"
            />
            <Text variant="caption" isTabular>
              {t('training.doneOfTotal', { doneCount, count })}
            </Text>
          </View>
        )}
      </View>
      <View className="absolute left-3 right-3 top-3 flex-row flex-wrap justify-between gap-2">
        {count > 0 && (
          <Pill
            icon={BookOpen}
            label={`${t('training.lessonCount', { count })} · ${t('training.minutes', { count: minutes })}`}
          />
        )}
        {isCompleted && (
          <Pill tone="success" icon={Check} label={t('training.completed')} />
        )}
      </View>
    </Card>
  );
}
