import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { BottomBar, Button, PendingPill, Pill } from '@/shared/ui';
import { lessonProgressResource } from '../api';
import type { TrackedCourse, TrackedLesson } from '../domain/courseProgress';

type Props = { course: TrackedCourse; lesson: TrackedLesson };

export function LessonActions({ course, lesson }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { updateRecord } = useRecordWriter(lessonProgressResource);
  const { mutate: setIsDone } = useMutation({
    mutationFn: (isDone: boolean) =>
      updateRecord({ id: lesson.id, title: lesson.title, isDone }),
  });
  const followingLesson =
    course.lessons[course.lessons.indexOf(lesson) + 1] ?? course.nextLesson;

  if (!lesson.isDone) {
    return (
      <BottomBar>
        <Button
          icon={Check}
          label={t('training.markDone')}
          onPress={() => setIsDone(true)}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
        <Pill
          tone="success"
          icon={Check}
          label={t(
            course.nextLesson ? 'training.done' : 'training.courseCompleted',
          )}
        />
        <PendingPill recordId={lesson.id} />
        <Button
          variant="link"
          label={t('training.markNotDone')}
          onPress={() => setIsDone(false)}
          className="ml-auto"
        />
      </View>
      {followingLesson ? (
        <Button
          label={t('training.nextLesson')}
          onPress={() =>
            navigation.replace('Lesson', { lessonId: followingLesson.id })
          }
        />
      ) : (
        <Button
          label={t('training.backToCourse')}
          onPress={() => navigation.popTo('Course', { courseId: course.id })}
        />
      )}
    </BottomBar>
  );
}
