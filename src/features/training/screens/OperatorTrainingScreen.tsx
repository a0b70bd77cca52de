import { useQuery } from '@tanstack/react-query';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { useStackNavigation } from '@/shared/navigation';
import {
  EmptyState,
  IconButton,
  List,
  QueryView,
  Row,
  Screen,
  TabHeader,
} from '@/shared/ui';
import { type Course, operatorCoursesQuery } from '../api';
import { CourseCover } from '../components/CourseCover';
import { PublicationPill } from '../components/PublicationPill';

function CourseRow({ course }: { course: Course }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draftCount = course.lessons.filter(
    lesson => !lesson.isPublished,
  ).length;
  const details = [
    t('training.lessonCount', { count: course.lessons.length }),
    draftCount > 0 && t('training.operator.draftCount', { count: draftCount }),
  ];
  return (
    <Row
      leading={
        <CourseCover
          cover={course.cover}
          iconSize={24}
          className="h-14 w-14 rounded-xl"
        />
      }
      title={course.title}
      caption={joinCaption(details)}
      trailing={
        <PublicationPill isPublished={draftCount < course.lessons.length} />
      }
      onPress={() =>
        navigation.navigate('OperatorCourse', { courseId: course.id })
      }
    />
  );
}

export function OperatorTrainingScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useQuery(operatorCoursesQuery);
  const newCourse = {
    icon: Plus,
    label: t('training.operator.newCourse'),
    onPress: () => navigation.navigate('CourseForm'),
  };

  const header = (
    <TabHeader
      title={t('common.tabs.training')}
      subtitle={
        query.data &&
        t('training.operator.courseCount', { count: query.data.length })
      }
      action={<IconButton variant="primary" {...newCourse} />}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {courses => (
          <List
            variant="rows"
            items={courses}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon={GraduationCap}
                title={t('training.operator.noCourses')}
                message={t('training.operator.noCoursesMessage')}
                action={newCourse}
              />
            }
            renderItem={course => <CourseRow course={course} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
