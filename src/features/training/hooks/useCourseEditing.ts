import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { showToast, useConfirm } from '@/shared/ui';
import { type Course, type LessonSummary, operatorCoursesQuery } from '../api';

type Change = { send: () => Promise<unknown>; message: string };

/** The operator's actions on a course and its lessons. A deletion asks first. */
export function useCourseEditing(course: Course) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const path = { course_id: course.id };
  const { mutate, isPending } = useMutation({
    mutationFn: ({ send }: Change) => send(),
    onSuccess: (_result, { message }) => showToast(message),
    meta: { changes: 'training' },
  });

  function confirmDeletion(name: string, message: string) {
    return confirm({
      title: t('training.operator.deleteQuestion', { name }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  function moveLesson({ id }: LessonSummary, targetIndex: number) {
    const lessonIds = course.lessons
      .map(lesson => lesson.id)
      .filter(otherId => otherId !== id);
    lessonIds.splice(targetIndex, 0, id);
    mutate({
      send: () =>
        api.put('/operator/courses/{course_id}/lesson-order', {
          path,
          body: { lessonIds },
        }),
      message: t('training.operator.moved', { number: targetIndex + 1 }),
    });
  }

  function setPublication({ id }: LessonSummary, isPublished: boolean) {
    mutate({
      send: () =>
        api.put('/operator/lessons/{lesson_id}/publication', {
          path: { lesson_id: id },
          body: { isPublished },
        }),
      message: t(
        isPublished
          ? 'training.operator.lessonPublished'
          : 'training.operator.lessonUnpublished',
      ),
    });
  }

  async function deleteLesson({ id, title }: LessonSummary) {
    if (
      await confirmDeletion(title, t('training.operator.deleteLessonMessage'))
    ) {
      mutate({
        send: () =>
          api.delete('/operator/lessons/{lesson_id}', {
            path: { lesson_id: id },
          }),
        message: t('training.operator.lessonDeleted'),
      });
    }
  }

  function leaveDeletedCourse() {
    queryClient.setQueryData(operatorCoursesQuery.queryKey, courses =>
      courses?.filter(({ id }) => id !== course.id),
    );
    navigation.goBack();
  }

  async function deleteCourse() {
    if (
      await confirmDeletion(
        course.title,
        t('training.operator.deleteCourseMessage'),
      )
    ) {
      mutate({
        send: () =>
          api
            .delete('/operator/courses/{course_id}', { path })
            .then(leaveDeletedCourse),
        message: t('training.operator.courseDeleted'),
      });
    }
  }

  return { isPending, moveLesson, setPublication, deleteLesson, deleteCourse };
}

export type CourseEditing = ReturnType<typeof useCourseEditing>;
