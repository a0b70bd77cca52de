import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  EmptyState,
  Header,
  List,
  QueryView,
  Screen,
  SectionTitle,
} from '@/shared/ui';
import { CourseCard } from '../components/CourseCard';
import { CourseCardsSkeleton } from '../components/CourseCardsSkeleton';
import { ResumeCard } from '../components/ResumeCard';
import { useTrackedCourses } from '../hooks/useTrackedCourses';

export function TrainingScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, courseToResume } = useTrackedCourses();
  const lessons = query.data?.flatMap(course => course.lessons) ?? [];
  const doneCount = lessons.filter(lesson => lesson.isDone).length;
  const subtitle =
    lessons.length > 0
      ? t('training.summary', { doneCount, count: lessons.length })
      : undefined;

  const listHeader = courseToResume?.nextLesson && (
    <>
      <ResumeCard course={courseToResume} lesson={courseToResume.nextLesson} />
      <SectionTitle title={t('training.allCourses')} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={GraduationCap}
      title={t('training.empty.title')}
      message={t('training.empty.message')}
      action={{
        label: t('training.empty.action'),
        onPress: () => navigation.popTo('Home', { screen: 'CatalogueTab' }),
      }}
    />
  );

  return (
    <Screen
      header={<Header title={t('common.tabs.training')} subtitle={subtitle} />}
    >
      <QueryView query={query} skeleton={<CourseCardsSkeleton count={3} />}>
        {courses => (
          <List
            items={courses}
            onRefresh={query.refetch}
            header={listHeader}
            empty={emptyState}
            renderItem={course => (
              <CourseCard
                course={course}
                onPress={() =>
                  navigation.navigate('Course', { courseId: course.id })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
