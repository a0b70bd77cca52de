import fc from 'fast-check';
import { createMemoryStore } from '@/testing/memoryServices';
import { ApiError } from '../../api';
import type { QueuedWrite } from '../types';
import { buildWrite, openQueue, startRunner } from './queueFixtures';

const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'serverError',
  'hang',
] as const;
type Fault = (typeof FAULTS)[number];

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('create'),
      parentIndex: fc.option(fc.nat()),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('update'),
      recordIndex: fc.nat(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('wait'), delayMs: fc.nat(5000) }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('toggleNetwork') }) },
);

/** Follows the API's rules: a repeated create changes nothing, and a parent must exist. */
function createServer(faults: Fault[]) {
  const valueHistories = new Map<string, number[]>();

  function applyWrite({ operation, record, parentId, body }: QueuedWrite) {
    const history = valueHistories.get(record.id);
    if (
      (parentId && !valueHistories.has(parentId)) ||
      (operation === 'update' && !history)
    ) {
      throw new ApiError(404);
    }
    if (!history) {
      valueHistories.set(record.id, [body.value as number]);
    } else if (operation === 'update' && history.at(-1) !== body.value) {
      history.push(body.value as number);
    }
  }

  async function sendWrite(write: QueuedWrite) {
    const fault = faults.shift() ?? 'none';
    if (fault === 'lostRequest' || fault === 'serverError') {
      throw new ApiError(fault === 'serverError' ? 503 : null);
    }
    applyWrite(write);
    if (fault === 'hang') {
      await new Promise<void>(resolve => setTimeout(resolve, 15_000));
    }
    if (fault !== 'none') {
      throw new ApiError(null);
    }
    return write.record;
  }

  return { valueHistories, sendWrite };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every write is applied once and in order, whatever is lost', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(fc.constantFrom(...FAULTS), { maxLength: 30, size: 'max' }),
    async (steps, faults) => {
      const server = createServer([...faults]);
      const store = createMemoryStore();
      const latestValues = new Map<string, number>();
      let isOnline = true;

      async function startApp() {
        const { queue } = await openQueue(store);
        return {
          queue,
          ...startRunner(queue, {
            sendWrite: server.sendWrite,
            isOnline: () => isOnline,
          }),
        };
      }
      const pickRecordId = (index: number) =>
        [...latestValues.keys()][index % latestValues.size];

      let app = await startApp();
      for (const [value, step] of steps.entries()) {
        if (step.type === 'create') {
          const parentId =
            (step.parentIndex !== null && pickRecordId(step.parentIndex)) ||
            null;
          latestValues.set(`record${value}`, value);
          await app.queue.enqueue(
            buildWrite('create', `record${value}`, {
              parentId,
              body: { value },
            }),
          );
        } else if (step.type === 'update' && latestValues.size > 0) {
          const id = pickRecordId(step.recordIndex) as string;
          latestValues.set(id, value);
          await app.queue.enqueue(
            buildWrite('update', id, { body: { value } }),
          );
        } else if (step.type === 'wait') {
          await jest.advanceTimersByTimeAsync(step.delayMs);
        } else if (step.type === 'toggleNetwork') {
          isOnline = !isOnline;
          app.runner.resume();
        } else if (step.type === 'restart') {
          app.stopRunner();
          await jest.advanceTimersByTimeAsync(0);
          app = await startApp();
        }
      }
      isOnline = true;
      app.runner.resume();
      await jest.runAllTimersAsync();
      app.stopRunner();

      const histories = [...server.valueHistories];
      expect(app.queue.getWrites()).toEqual([]);
      expect(histories.map(([id, values]) => [id, values.at(-1)])).toEqual([
        ...latestValues,
      ]);
      for (const [, values] of histories) {
        expect(values).toEqual([...new Set(values)].sort((a, b) => a - b));
      }
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
