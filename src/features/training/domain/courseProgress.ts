import type { Course, LessonProgress, LessonSummary } from '../api';

export type TrackedLesson = LessonSummary & { isDone: boolean };

export type TrackedCourse = Omit<Course, 'lessons'> & {
  lessons: TrackedLesson[];
  doneCount: number;
  /** The first lesson that is not done. */
  nextLesson: TrackedLesson | undefined;
};

export function applyProgress(
  course: Course,
  progress: LessonProgress[],
): TrackedCourse {
  const lessons = course.lessons.map(lesson => ({
    ...lesson,
    isDone: progress.some(({ id, isDone }) => isDone && id === lesson.id),
  }));
  return {
    ...course,
    lessons,
    doneCount: lessons.filter(lesson => lesson.isDone).length,
    nextLesson: lessons.find(lesson => !lesson.isDone),
  };
}

export function findLessonCourse(courses: TrackedCourse[], lessonId: string) {
  return courses.find(course =>
    course.lessons.some(({ id }) => id === lessonId),
  );
}

/** The unfinished course with the most recently done lesson. `progress` is ordered latest first. */
export function findCourseToResume(
  courses: TrackedCourse[],
  progress: LessonProgress[],
) {
  return progress
    .filter(({ isDone }) => isDone)
    .map(({ id }) => findLessonCourse(courses, id))
    .find(course => course?.nextLesson);
}
