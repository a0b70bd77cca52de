import { createMemoryStore } from '@/testing/memoryServices';
import storedEntry from './formatVersion1.json';
import { buildWrite, openQueue, PHOTO, summarizeWrites } from './queueFixtures';

test('writes survive a restart in order', async () => {
  const { queue, store } = await openQueue();
  const ids = Array.from({ length: 12 }, (_, index) => `record${index}`);
  for (const id of ids) {
    await queue.enqueue(buildWrite('create', id));
  }

  const restarted = await openQueue(store);

  expect(restarted.queue.getWrites().map(write => write.record.id)).toEqual(
    ids,
  );
});

test('an entry of format version 1 opens whole', async () => {
  const store = createMemoryStore();
  await store.setItem('queue/user/7', JSON.stringify(storedEntry));

  const { queue } = await openQueue(store);

  expect(queue.getWrites()).toEqual([storedEntry.write]);
});

test('a stored entry carries its format version', async () => {
  const { queue, store } = await openQueue();

  await queue.enqueue(buildWrite('create', 'a'));

  expect(await store.getItem('queue/user/1')).toContain('"formatVersion":1');
});

test("another user's queue is empty", async () => {
  const { queue, store } = await openQueue();
  await queue.enqueue(buildWrite('create', 'a'));

  const other = await openQueue(store, 'other-user');

  expect(other.queue.getWrites()).toEqual([]);
});

test('a full disk rejects the write and shows nothing as queued', async () => {
  const store = createMemoryStore();
  store.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
  const { queue } = await openQueue(store);

  await expect(queue.enqueue(buildWrite('create', 'a'))).rejects.toThrow(
    'SQLITE_FULL',
  );
  expect(queue.getWrites()).toEqual([]);
});

test('an edit folds into an unattempted create', async () => {
  const { queue } = await openQueue();
  await queue.enqueue(buildWrite('create', 'a', { body: { name: 'old' } }));

  await queue.enqueue(buildWrite('update', 'a', { body: { name: 'new' } }));

  expect(queue.getWrites()).toMatchObject([
    { operation: 'create', target: { path: '/create' }, body: { name: 'new' } },
  ]);
});

test('an edit queues behind an attempted create', async () => {
  const { queue } = await openQueue();
  await queue.enqueue(buildWrite('create', 'a'));
  await queue.claim(writes => writes[0]);

  await queue.enqueue(buildWrite('update', 'a'));

  expect(summarizeWrites(queue)).toEqual([
    'create a attempted',
    'update a queued',
  ]);
});

test('an edit replaces a refused create and the edit behind it', async () => {
  const { queue } = await openQueue();
  await queue.enqueue(buildWrite('create', 'a', { body: { name: 'first' } }));
  await queue.claim(writes => writes[0]);
  await queue.enqueue(buildWrite('update', 'a', { body: { name: 'second' } }));
  await queue.update(1, () => ({ state: 'refused' }));

  await queue.enqueue(buildWrite('update', 'a', { body: { name: 'third' } }));

  expect(queue.getWrites()).toMatchObject([
    { operation: 'create', state: 'queued', body: { name: 'third' } },
  ]);
});

test('deleting an unattempted record sends nothing and deletes its files', async () => {
  const { queue, deleteFile } = await openQueue();
  await queue.enqueue(buildWrite('create', 'a', { uploads: [PHOTO] }));

  await queue.enqueue(buildWrite('delete', 'a'));

  expect(queue.getWrites()).toEqual([]);
  expect(deleteFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('discarding a create discards the writes under it', async () => {
  const { queue } = await openQueue();
  await queue.enqueue(buildWrite('create', 'client'));
  await queue.enqueue(buildWrite('create', 'project', { parentId: 'client' }));
  await queue.enqueue(buildWrite('create', 'entry', { parentId: 'project' }));
  await queue.enqueue(buildWrite('create', 'unrelated'));

  await queue.discard(queue.getWrites()[0]!);

  expect(summarizeWrites(queue)).toEqual(['create unrelated queued']);
});

test('a save behind a confirmed one carries the acknowledged revision', async () => {
  const { queue, store } = await openQueue();
  await queue.enqueue(buildWrite('update', 'a', { body: { revision: 3 } }));
  const attempted = await queue.claim(writes => writes[0]);
  await queue.enqueue(buildWrite('update', 'a', { body: { revision: 3 } }));

  await queue.confirm(attempted!, 4);

  const restarted = await openQueue(store);
  expect(restarted.queue.getWrites()).toMatchObject([
    { body: { revision: 4 } },
  ]);
});
