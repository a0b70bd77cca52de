import { ApiError } from '../../api';
import type { QueuedWrite } from '../types';
import {
  buildWrite,
  openQueue,
  PHOTO,
  startRunner,
  summarizeWrites,
} from './queueFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openQueueWith(...writes: Parameters<typeof buildWrite>[]) {
  const { queue } = await openQueue();
  for (const write of writes) {
    await queue.enqueue(buildWrite(...write));
  }
  return queue;
}

test('a 422 blocks only the writes that need its record', async () => {
  const queue = await openQueueWith(
    ['create', 'project'],
    ['create', 'entry', { parentId: 'project' }],
    ['create', 'unrelated'],
  );

  startRunner(queue, {
    async sendWrite({ record }) {
      if (record.id === 'project') {
        throw new ApiError(422, { message: 'Not valid.' });
      }
      return record;
    },
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(summarizeWrites(queue)).toEqual([
    'create project refused',
    'create entry queued',
  ]);
});

test.each([null, 401, 429, 503])(
  'status %s keeps the write and backs off',
  async status => {
    const queue = await openQueueWith(['create', 'a']);
    const sendWrite = jest.fn().mockRejectedValue(new ApiError(status));

    startRunner(queue, { sendWrite });
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(sendWrite).toHaveBeenCalledTimes(4);
    expect(summarizeWrites(queue)).toEqual(['create a attempted']);
  },
);

test('resume ends a backoff', async () => {
  const queue = await openQueueWith(['create', 'a']);
  const sendWrite = jest.fn().mockRejectedValueOnce(new ApiError(null));
  const { runner } = startRunner(queue, { sendWrite });
  await jest.advanceTimersByTimeAsync(0);

  runner.resume();
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.getWrites()).toEqual([]);
});

test('nothing is attempted offline', async () => {
  const queue = await openQueueWith(['create', 'a']);

  startRunner(queue, { isOnline: () => false });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(summarizeWrites(queue)).toEqual(['create a queued']);
});

test('a write that waits for its upload lets later ones pass', async () => {
  const queue = await openQueueWith(
    ['create', 'report', { uploads: [PHOTO] }],
    ['create', 'entry'],
  );

  startRunner(queue, { sendUpload: () => new Promise(() => {}) });
  await jest.advanceTimersByTimeAsync(0);

  expect(summarizeWrites(queue)).toEqual(['create report queued']);
});

test('a failed upload is sent after a retry', async () => {
  const queue = await openQueueWith(['create', 'report', { uploads: [PHOTO] }]);
  startRunner(queue, {
    sendUpload: jest.fn().mockRejectedValueOnce(new Error('Timeout')),
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(summarizeWrites(queue)).toEqual(['create report uploadFailed']);

  await queue.retry(queue.getWrites()[0] as QueuedWrite);
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.getWrites()).toEqual([]);
});

test('200 writes drain with one refetch', async () => {
  const { queue } = await openQueue();
  for (let index = 0; index < 200; index++) {
    await queue.enqueue(buildWrite('create', `record${index}`));
  }
  const onIdle = jest.fn();

  startRunner(queue, { onIdle });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.getWrites()).toEqual([]);
  expect(onIdle.mock.calls).toEqual([[['projects']]]);
});

test('a message that waits for the socket lets later writes pass', async () => {
  const queue = await openQueueWith(
    ['create', 'message', { target: { event: 'message:send' } }],
    ['create', 'entry'],
  );

  startRunner(queue, { isSocketConnected: () => false });
  await jest.advanceTimersByTimeAsync(0);

  expect(summarizeWrites(queue)).toEqual(['create message queued']);
});

test('an upload that ends after the runner has stopped stores nothing', async () => {
  const queue = await openQueueWith(['create', 'report', { uploads: [PHOTO] }]);
  const { stopRunner } = startRunner(queue, {
    sendUpload: () => new Promise<void>(resolve => setTimeout(resolve, 1000)),
  });

  stopRunner();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queue.getWrites()[0]?.completedUploadIds).toEqual([]);
});
