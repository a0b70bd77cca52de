import { queryOptions } from '@tanstack/react-query';
import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type Course = Schemas['CourseResponse'];
export type Lesson = Schemas['LessonResponse'];
export type LessonSummary = Schemas['LessonSummaryResponse'];
export type LessonProgress = Schemas['LessonProgressResponse'];

export const coursesQuery = queryOptions({
  queryKey: queryKeys.training.list(),
  queryFn: () => fetchAllPages(query => api.get('/courses', { query })),
});

export const operatorCoursesQuery = queryOptions({
  queryKey: [...queryKeys.training.all, 'operatorCourses'],
  queryFn: () =>
    fetchAllPages(query => api.get('/operator/courses', { query })),
});

export function createLessonQuery(lessonId: string) {
  return queryOptions({
    queryKey: queryKeys.training.record(lessonId),
    queryFn: () =>
      api.get('/lessons/{lesson_id}', { path: { lesson_id: lessonId } }),
  });
}

export function createOperatorLessonQuery(lessonId: string) {
  return queryOptions({
    queryKey: [...queryKeys.training.all, 'operatorLesson', lessonId],
    queryFn: () =>
      api.get('/operator/lessons/{lesson_id}', {
        path: { lesson_id: lessonId },
      }),
    // A form that started from a cached lesson would overwrite later edits.
    gcTime: 0,
  });
}

export async function fetchLessonProgress(): Promise<LessonProgress[]> {
  return (await api.get('/lesson-progress')).items;
}

export const lessonProgressResource: QueuedResource<
  LessonProgress,
  Schemas['LessonProgressRequest']
> = {
  topic: 'lessonProgress',
  toBody: ({ isDone }) => ({ isDone }),
  getTarget: ({ id }) => ({
    path: buildPath('/lessons/{lesson_id}/progress', { lesson_id: id }),
  }),
  getLabel: ({ title }) => title,
};
