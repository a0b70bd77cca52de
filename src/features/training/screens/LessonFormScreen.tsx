import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FormFallback } from '@/shared/forms/FormFallback';
import type { ScreenProps } from '@/shared/navigation';
import { createOperatorLessonQuery } from '../api';
import { LessonForm } from '../components/LessonForm';

function StoredLessonForm({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const query = useQuery(createOperatorLessonQuery(lessonId));
  return query.data ? (
    <LessonForm courseId={query.data.courseId} lesson={query.data} />
  ) : (
    <FormFallback title={t('training.operator.editLesson')} query={query} />
  );
}

export function LessonFormScreen({ route }: ScreenProps<'LessonForm'>) {
  const { courseId, lessonId } = route.params;
  return lessonId ? (
    <StoredLessonForm lessonId={lessonId} />
  ) : (
    <LessonForm courseId={courseId} />
  );
}
