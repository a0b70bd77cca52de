import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import { Icon, Text } from '@/shared/ui';
import type { TrackedCourse, TrackedLesson } from '../domain/courseProgress';

type Props = { course: TrackedCourse; lesson: TrackedLesson };

export function ResumeCard({ course, lesson }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const position = t('training.position', {
    number: course.lessons.indexOf(lesson) + 1,
    count: course.lessons.length,
  });

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      className="flex-row items-center gap-3 rounded-2xl bg-primary p-4 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <Text variant="overline" color="on-primary">
          {t('training.resume')}
        </Text>
        <Text variant="heading" color="on-primary">
          {lesson.title}
        </Text>
        <Text
          variant="caption"
          color="on-primary"
        >{`${course.title} · ${position}`}</Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary">
        <Icon icon={ArrowRight} color="primary" />
      </View>
    </Pressable>
  );
}
