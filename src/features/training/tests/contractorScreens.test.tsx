import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TILE } from '@/features/catalogue/tests/fixtures';
import {
  createPage,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import { CourseProductsScreen } from '../screens/CourseProductsScreen';
import { CourseScreen } from '../screens/CourseScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { TrainingScreen } from '../screens/TrainingScreen';
import { buildProgress, COURSE, LESSON } from './factories';

const LESSON_SCREEN = (
  <LessonScreen route={{ params: { lessonId: LESSON.id } }} />
);
const PROGRESS_ROUTE = 'PUT /lessons/substrate/progress';
const FIRST_LESSON_DONE = {
  'GET /lesson-progress': createPage(buildProgress('substrate')),
};

function renderTraining(element: ReactElement, routes: StubRoutes = {}) {
  return renderScreen(element, {
    routes: {
      'GET /courses': createPage([COURSE]),
      'GET /lesson-progress': createPage([]),
      'GET /lessons/substrate': LESSON,
      'GET /products': createPage([]),
      [PROGRESS_ROUTE]: () => undefined,
      ...routes,
    },
  });
}

function matchNavigation(name: string, params: object) {
  return expect.objectContaining({
    payload: expect.objectContaining({ name, params }),
  });
}

test('the list resumes at the next lesson of a started course', async () => {
  const { onNavigate } = await renderTraining(
    <TrainingScreen />,
    FIRST_LESSON_DONE,
  );

  fireEvent.press(await screen.findByText('Carry on learning'));

  expect(onNavigate).toHaveBeenCalledWith(
    matchNavigation('Lesson', { lessonId: 'grout' }),
  );
});

test('an empty list offers the catalogue', async () => {
  await renderTraining(<TrainingScreen />, { 'GET /courses': createPage([]) });

  expect(
    await screen.findByRole('button', { name: 'Browse the catalogue' }),
  ).toBeOnTheScreen();
});

test('a course shows its progress', async () => {
  await renderTraining(
    <CourseScreen route={{ params: { courseId: COURSE.id } }} />,
    FIRST_LESSON_DONE,
  );

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Done · 2 min read')).toBeOnTheScreen();
});

test('a course opens its products', async () => {
  const product = {
    id: 'tile',
    name: 'Sand tile',
    unit: 'm2',
    discountedPrice: '40.00',
    imageUrls: [],
    supplier: { name: 'Alcor' },
  };
  const { onNavigate, requests } = await renderTraining(
    <CourseScreen route={{ params: { courseId: COURSE.id } }} />,
    { 'GET /products': createPage([product]) },
  );

  fireEvent.press(await screen.findByText('Sand tile'));

  expect(
    requests.find(({ route }) => route === 'GET /products')?.query,
  ).toMatchObject({ trainingId: COURSE.id });
  expect(onNavigate).toHaveBeenCalledWith(
    matchNavigation('Product', { productId: 'tile' }),
  );
});

test('a course that is not published says so', async () => {
  await renderTraining(
    <CourseScreen route={{ params: { courseId: 'hidden' } }} />,
  );

  expect(
    await screen.findByText('This item is no longer available.'),
  ).toBeOnTheScreen();
});

test('a lesson marked as done offline is pending, and is sent on reconnecting', async () => {
  const { setIsOnline, requests } = await renderTraining(LESSON_SCREEN);
  const button = await screen.findByRole('button', { name: 'Mark as done' });
  await setIsOnline(false);

  fireEvent.press(button);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await setIsOnline(true);

  await waitFor(() =>
    expect(
      requests.find(({ route }) => route === PROGRESS_ROUTE)?.body,
    ).toMatchObject({ isDone: true }),
  );
});

test('a done lesson can be marked as not done', async () => {
  const { setIsOnline } = await renderTraining(
    LESSON_SCREEN,
    FIRST_LESSON_DONE,
  );
  const button = await screen.findByRole('button', {
    name: 'Mark as not done',
  });
  await setIsOnline(false);

  fireEvent.press(button);

  expect(
    await screen.findByRole('button', { name: 'Mark as done' }),
  ).toBeOnTheScreen();
});

test('the video of a lesson opens in the player', async () => {
  const video = {
    id: 'video',
    type: 'video',
    url: 'http://files.test/video.mp4',
    thumbnailUrl: null,
    width: 16,
    height: 9,
    durationSeconds: 6,
  };
  await renderTraining(LESSON_SCREEN, {
    'GET /lessons/substrate': { ...LESSON, video },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Video 1 of 1' }));
  fireEvent(screen.getByTestId('media-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  expect(await screen.findByTestId('video-player')).toHaveProp(
    'uri',
    video.url,
  );
});

test('an unpublished lesson cannot be marked', async () => {
  const failure = new StubFailure(404, {
    message: 'This item is no longer available.',
  });
  await renderTraining(LESSON_SCREEN, { 'GET /lessons/substrate': failure });

  await screen.findByText('This item is no longer available.');

  expect(
    screen.queryByRole('button', { name: 'Mark as done' }),
  ).not.toBeOnTheScreen();
});

test("a course's product opens its page", async () => {
  const { onNavigate } = await renderTraining(
    <CourseProductsScreen route={{ params: { courseId: COURSE.id } }} />,
    { 'GET /products': createPage([TILE]) },
  );

  fireEvent.press(await screen.findByText(TILE.name));

  expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
    name: 'Product',
    params: { productId: TILE.id },
  });
});
