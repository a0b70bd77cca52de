import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '@/shared/infrastructure/query';
import { useQueuedList } from '@/shared/infrastructure/queue';
import { coursesQuery, fetchLessonProgress } from '../api';
import {
  applyProgress,
  findCourseToResume,
  type TrackedCourse,
} from '../domain/courseProgress';

/** The published courses with the user's progress, queued marks included. */
export function useTrackedCourses() {
  const courses = useQuery(coursesQuery);
  const progress = useQueuedList('lessonProgress', null, fetchLessonProgress);
  const progressItems = progress.data;
  const data =
    progressItems &&
    courses.data?.map(course => applyProgress(course, progressItems));

  const query: QueryState<TrackedCourse[]> = {
    data,
    error: courses.error ?? progress.error,
    fetchStatus:
      courses.fetchStatus === 'idle'
        ? progress.fetchStatus
        : courses.fetchStatus,
    refetch: () => Promise.all([courses.refetch(), progress.refetch()]),
  };
  return {
    query,
    courseToResume: findCourseToResume(data ?? [], progressItems ?? []),
  };
}
