import type { Course, Lesson, LessonSummary } from '../api';

function buildSummary(id: string, title: string): LessonSummary {
  return { id, title, readingMinutes: 2, hasVideo: false, isPublished: true };
}

export const COURSE: Course = {
  id: 'tiling',
  title: 'Laying porcelain tile',
  summary: 'From the substrate to the last joint.',
  cover: null,
  lessons: [
    buildSummary('substrate', 'Check the substrate'),
    buildSummary('grout', 'Joints and grout'),
  ],
};

export const LESSON: Lesson = {
  id: 'substrate',
  courseId: COURSE.id,
  title: 'Check the substrate',
  body: '# Before you start\n- Lay a straightedge.',
  readingMinutes: 2,
  images: [],
  video: null,
  isPublished: true,
};

export function buildProgress(...lessonIds: string[]) {
  return lessonIds.map(id => ({ id, title: id, isDone: true }));
}
