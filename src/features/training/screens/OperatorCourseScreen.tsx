import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findInList } from '@/shared/infrastructure/query';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  ActionSheet,
  BottomBar,
  Button,
  EmptyState,
  Header,
  IconButton,
  List,
  Notice,
  QueryView,
  Screen,
  SectionTitle,
} from '@/shared/ui';
import { type Course, operatorCoursesQuery } from '../api';
import { CourseCard } from '../components/CourseCard';
import { LessonMenu } from '../components/LessonMenu';
import { LessonRow } from '../components/LessonRow';
import { PublicationPill } from '../components/PublicationPill';
import { useCourseEditing } from '../hooks/useCourseEditing';

type Props = { course: Course; onRefresh: () => Promise<unknown> };

function CourseEditor({ course, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const editing = useCourseEditing(course);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [menuLessonId, setMenuLessonId] = useState<string | null>(null);
  const menuLesson = course.lessons.find(({ id }) => id === menuLessonId);
  const isHidden = !course.lessons.some(lesson => lesson.isPublished);

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActions')}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  const listHeader = (
    <>
      <CourseCard course={course} />
      {isHidden && (
        <Notice
          tone="warning"
          icon={EyeOff}
          message={t('training.operator.hidden')}
        />
      )}
      <SectionTitle title={t('training.lessons')} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('training.course')} action={menuButton} />}
    >
      <List
        variant="rows"
        items={course.lessons}
        onRefresh={onRefresh}
        header={listHeader}
        empty={
          <EmptyState
            icon={BookOpen}
            title={t('training.operator.noLessons')}
            message={t('training.operator.noLessonsMessage')}
          />
        }
        renderItem={(lesson, index) => (
          <LessonRow
            lesson={lesson}
            index={index}
            trailing={<PublicationPill isPublished={lesson.isPublished} />}
            onPress={() => setMenuLessonId(lesson.id)}
          />
        )}
      />
      <BottomBar>
        <Button
          icon={Plus}
          label={t('training.operator.newLesson')}
          onPress={() =>
            navigation.navigate('LessonForm', { courseId: course.id })
          }
        />
      </BottomBar>
      {menuLesson && (
        <LessonMenu
          course={course}
          lesson={menuLesson}
          editing={editing}
          onClose={() => setMenuLessonId(null)}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={course.title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: Pencil,
              title: t('training.operator.editCourse'),
              needsConnection: true,
              onPress: () => navigation.navigate('CourseForm', { course }),
            },
            {
              icon: Trash2,
              tone: 'destructive',
              title: t('training.operator.deleteCourse'),
              needsConnection: true,
              onPress: editing.deleteCourse,
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function OperatorCourseScreen({ route }: ScreenProps<'OperatorCourse'>) {
  const { t } = useTranslation();
  const query = findInList(
    useQuery(operatorCoursesQuery),
    route.params.courseId,
  );
  return query.data ? (
    <CourseEditor course={query.data} onRefresh={query.refetch} />
  ) : (
    <Screen header={<Header title={t('training.course')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
