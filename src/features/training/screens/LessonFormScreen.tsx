import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/shared/navigation';
import { CardsSkeleton, Header, QueryView, Screen } from '@/shared/ui';
import { createOperatorLessonQuery } from '../api';
import { LessonForm } from '../components/LessonForm';

function StoredLessonForm({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const query = useQuery(createOperatorLessonQuery(lessonId));
  return query.data ? (
    <LessonForm courseId={query.data.courseId} lesson={query.data} />
  ) : (
    <Screen
      header={<Header isModal title={t('training.operator.editLesson')} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton count={2} />}>
        {() => null}
      </QueryView>
    </Screen>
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
