import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { findInList } from '@/shared/infrastructure/query';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Header,
  QueryView,
  RowGroup,
  RowsSkeleton,
  Screen,
  ScrollContent,
  SectionTitle,
} from '@/shared/ui';
import { createLessonQuery } from '../api';
import { CourseCard } from '../components/CourseCard';
import { CourseCardsSkeleton } from '../components/CourseCardsSkeleton';
import { CourseProducts } from '../components/CourseProducts';
import { LessonRow } from '../components/LessonRow';
import { useTrackedCourses } from '../hooks/useTrackedCourses';

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = findInList(useTrackedCourses().query, route.params.courseId);
  const { lessons = [], nextLesson, doneCount } = query.data ?? {};
  const openLesson = (lessonId: string) =>
    navigation.navigate('Lesson', { lessonId });
  // Caches every lesson, so that the course can be read without a connection.
  useQueries({ queries: lessons.map(({ id }) => createLessonQuery(id)) });

  const skeleton = (
    <>
      <CourseCardsSkeleton count={1} />
      <RowsSkeleton count={3} />
    </>
  );

  return (
    <Screen header={<Header title={t('training.course')} />}>
      <QueryView query={query} skeleton={skeleton}>
        {course => (
          <ScrollContent onRefresh={query.refetch}>
            <CourseCard course={course} />
            <SectionTitle title={t('training.lessons')} />
            <RowGroup>
              {lessons.map((lesson, index) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  index={index}
                  onPress={() => openLesson(lesson.id)}
                />
              ))}
            </RowGroup>
            <CourseProducts courseId={course.id} />
          </ScrollContent>
        )}
      </QueryView>
      {nextLesson && (
        <BottomBar>
          <Button
            label={t(
              doneCount ? 'training.continueCourse' : 'training.startCourse',
            )}
            onPress={() => openLesson(nextLesson.id)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
