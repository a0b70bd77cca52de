import { applyProgress, findCourseToResume } from '../domain/courseProgress';
import { parseLessonBody } from '../domain/lessonBody';
import { buildProgress, COURSE } from './factories';

test('a body becomes headings, list items and paragraphs', () => {
  expect(parseLessonBody('Intro\r\n\r\n# Tools\n- Trowel')).toEqual([
    { type: 'paragraph', text: 'Intro' },
    { type: 'heading', text: 'Tools' },
    { type: 'listItem', text: 'Trowel' },
  ]);
});

test.each(['-5 °C is too cold', '#4 trowel', '<b>Bold</b>'])(
  '%s stays as typed',
  text => {
    expect(parseLessonBody(text)).toEqual([{ type: 'paragraph', text }]);
  },
);

test('the next lesson is the first one that is not done', () => {
  expect(applyProgress(COURSE, buildProgress('grout')).nextLesson?.id).toBe(
    'substrate',
  );
});

test('a lesson that was marked as not done does not count', () => {
  const progress = [{ id: 'grout', title: 'Joints and grout', isDone: false }];

  expect(applyProgress(COURSE, progress).doneCount).toBe(0);
});

test('a completed course is not resumed', () => {
  const progress = buildProgress('grout', 'substrate');

  expect(
    findCourseToResume([applyProgress(COURSE, progress)], progress),
  ).toBeUndefined();
});
