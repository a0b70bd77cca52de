import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  createPage,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import { CourseFormScreen } from '../screens/CourseFormScreen';
import { LessonFormScreen } from '../screens/LessonFormScreen';
import { OperatorCourseScreen } from '../screens/OperatorCourseScreen';
import { OperatorTrainingScreen } from '../screens/OperatorTrainingScreen';
import { COURSE, LESSON } from './factories';

const COURSE_SCREEN = (
  <OperatorCourseScreen route={{ params: { courseId: COURSE.id } }} />
);
const NEW_LESSON_SCREEN = (
  <LessonFormScreen route={{ params: { courseId: COURSE.id } }} />
);

function renderAsOperator(element: ReactElement, routes: StubRoutes = {}) {
  return renderScreen(element, {
    audience: 'operator',
    routes: { 'GET /operator/courses': createPage([COURSE]), ...routes },
  });
}

async function chooseLessonAction(title: string, action: string) {
  fireEvent.press(await screen.findByText(title));
  fireEvent.press(await screen.findByText(action));
}

function matchBody(body: object) {
  return expect.objectContaining({ body: expect.objectContaining(body) });
}

test('moving a lesson up sends the whole order', async () => {
  const saveOrder = jest.fn();
  await renderAsOperator(COURSE_SCREEN, {
    'PUT /operator/courses/tiling/lesson-order': saveOrder,
  });

  await chooseLessonAction('Joints and grout', 'Move up');

  await screen.findByText('It is now lesson 1');
  expect(saveOrder).toHaveBeenCalledWith(
    matchBody({ lessonIds: ['grout', 'substrate'] }),
  );
});

test('a published lesson can be unpublished', async () => {
  const savePublication = jest.fn();
  await renderAsOperator(COURSE_SCREEN, {
    'PUT /operator/lessons/grout/publication': savePublication,
  });

  await chooseLessonAction('Joints and grout', 'Unpublish');

  await screen.findByText('Lesson unpublished');
  expect(savePublication).toHaveBeenCalledWith(
    matchBody({ isPublished: false }),
  );
});

test('cancelling the question deletes no lesson', async () => {
  const deleteLesson = jest.fn();
  await renderAsOperator(COURSE_SCREEN, {
    'DELETE /operator/lessons/grout': deleteLesson,
  });
  await chooseLessonAction('Joints and grout', 'Delete lesson');

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() =>
    expect(
      screen.queryByText('Delete “Joints and grout”?'),
    ).not.toBeOnTheScreen(),
  );
  expect(deleteLesson).not.toHaveBeenCalled();
});

test('a course with no published lesson says that it is hidden', async () => {
  await renderAsOperator(COURSE_SCREEN, {
    'GET /operator/courses': createPage([{ ...COURSE, lessons: [] }]),
  });

  expect(
    await screen.findByText(/once you publish a lesson/),
  ).toBeOnTheScreen();
});

test('a taken course title shows at its field', async () => {
  const fieldErrors = { title: 'Another course already has this title.' };
  await renderAsOperator(<CourseFormScreen route={{ params: undefined }} />, {
    'POST /operator/courses': new StubFailure(422, { fieldErrors }),
  });

  fireEvent.changeText(screen.getByLabelText('Title'), COURSE.title);
  fireEvent.press(screen.getByRole('button', { name: 'Save course' }));

  expect(await screen.findByText(fieldErrors.title)).toBeOnTheScreen();
});

test('saving a lesson again after a failure repeats its ID and its text', async () => {
  const createLesson = jest
    .fn()
    .mockReturnValueOnce(new StubFailure(503, { message: 'Unavailable' }))
    .mockReturnValue(LESSON);
  await renderAsOperator(NEW_LESSON_SCREEN, {
    'POST /operator/courses/tiling/lessons': createLesson,
  });
  fireEvent.changeText(screen.getByLabelText('Title'), LESSON.title);
  fireEvent.changeText(screen.getByLabelText('Text'), LESSON.body);
  fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));
  await screen.findByText('Unavailable');

  fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));

  await screen.findByText('Draft saved');
  expect(createLesson.mock.calls[1]).toEqual(createLesson.mock.calls[0]);
});

test('editing a lesson keeps its stored images', async () => {
  const image = {
    id: 'photo',
    type: 'photo',
    url: 'http://files.test/photo.jpg',
    thumbnailUrl: null,
    width: 4,
    height: 3,
    durationSeconds: null,
  };
  const updateLesson = jest.fn(() => LESSON);
  await renderAsOperator(
    <LessonFormScreen
      route={{ params: { courseId: COURSE.id, lessonId: LESSON.id } }}
    />,
    {
      'GET /operator/lessons/substrate': { ...LESSON, images: [image] },
      'PUT /operator/lessons/substrate': updateLesson,
    },
  );

  fireEvent.changeText(
    await screen.findByLabelText('Title'),
    'Level the floor',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save and publish' }));

  await screen.findByText('Lesson published');
  expect(updateLesson).toHaveBeenCalledWith(
    matchBody({ title: 'Level the floor', imageIds: ['photo'] }),
  );
});

test("a course in the operator's list opens its editor", async () => {
  const { onNavigate } = await renderAsOperator(<OperatorTrainingScreen />);

  fireEvent.press(await screen.findByText(COURSE.title));

  expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
    name: 'OperatorCourse',
    params: { courseId: COURSE.id },
  });
});
