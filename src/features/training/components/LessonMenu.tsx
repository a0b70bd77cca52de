import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, type SheetAction } from '@/shared/ui';
import type { Course, LessonSummary } from '../api';
import type { CourseEditing } from '../hooks/useCourseEditing';

type Props = {
  course: Course;
  lesson: LessonSummary;
  editing: CourseEditing;
  onClose: () => void;
};

export function LessonMenu({ course, lesson, editing, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const index = course.lessons.indexOf(lesson);
  const count = course.lessons.length;
  const actions: (SheetAction | false)[] = [
    {
      icon: Pencil,
      title: t('training.operator.editLesson'),
      onPress: () =>
        navigation.navigate('LessonForm', {
          courseId: course.id,
          lessonId: lesson.id,
        }),
    },
    lesson.isPublished
      ? {
          icon: EyeOff,
          tone: 'warning',
          title: t('training.operator.unpublish'),
          onPress: () => editing.setPublication(lesson, false),
        }
      : {
          icon: Eye,
          tone: 'success',
          title: t('training.operator.publish'),
          onPress: () => editing.setPublication(lesson, true),
        },
    index > 0 && {
      icon: ArrowUp,
      tone: 'neutral',
      title: t('training.operator.moveUp'),
      onPress: () => editing.moveLesson(lesson, index - 1),
    },
    index < count - 1 && {
      icon: ArrowDown,
      tone: 'neutral',
      title: t('training.operator.moveDown'),
      onPress: () => editing.moveLesson(lesson, index + 1),
    },
    {
      icon: Trash2,
      tone: 'destructive',
      title: t('training.operator.deleteLesson'),
      onPress: () => editing.deleteLesson(lesson),
    },
  ];

  return (
    <ActionSheet
      title={lesson.title}
      subtitle={t('training.position', { number: index + 1, count })}
      actions={actions.map(
        action =>
          action && {
            ...action,
            needsConnection: true,
            isDisabled: editing.isPending,
          },
      )}
      onClose={onClose}
    />
  );
}
