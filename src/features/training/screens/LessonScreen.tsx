import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/shared/navigation';
import {
  Header,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  Text,
} from '@/shared/ui';
import { createLessonQuery } from '../api';
import { LessonActions } from '../components/LessonActions';
import { LessonBody } from '../components/LessonBody';
import { LessonMedia } from '../components/LessonMedia';
import { findLessonCourse } from '../domain/courseProgress';
import { useTrackedCourses } from '../hooks/useTrackedCourses';

const SKELETON = (
  <>
    <Skeleton className="h-7 w-3/4" />
    <Skeleton className="h-52" />
    <Skeleton className="h-3.5" />
    <Skeleton className="h-3.5" />
    <Skeleton className="h-3.5 w-2/3" />
  </>
);

export function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  const query = useQuery(createLessonQuery(lessonId));
  const course = findLessonCourse(
    useTrackedCourses().query.data ?? [],
    lessonId,
  );
  const index = course?.lessons.findIndex(({ id }) => id === lessonId) ?? -1;
  const trackedLesson = course?.lessons[index];
  const position =
    course &&
    t('training.position', { number: index + 1, count: course.lessons.length });

  return (
    <Screen
      header={
        <Header
          title={course?.title ?? t('common.tabs.training')}
          subtitle={position}
        />
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {lesson => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <View>
                <Text variant="title" role="heading">
                  {lesson.title}
                </Text>
                <Text variant="caption">
                  {t('training.readingTime', { count: lesson.readingMinutes })}
                </Text>
              </View>
              <LessonMedia lesson={lesson} />
              <LessonBody body={lesson.body} />
            </ScrollContent>
            {course && trackedLesson && (
              <LessonActions course={course} lesson={trackedLesson} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
