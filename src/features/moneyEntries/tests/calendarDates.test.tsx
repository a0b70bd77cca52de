/** @jest-environment ./jest.timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { buildExpense, buildRoutes } from './fixtures';
import { renderEntryForm, submitAmount } from './renderEntryForm';

declare function setTimeZone(timeZone: string): void;

// Only `Date` is faked.
const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

// Each instant is 31 March locally, and another day or month in UTC.
describe.each([
  ['Pacific/Kiritimati', '2026-03-30T10:30:00Z'],
  ['Pacific/Pago_Pago', '2026-04-01T10:30:00Z'],
  ['Europe/Madrid', '2026-03-30T22:30:00Z'],
])('in %s', (timeZone, instant) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    jest.useFakeTimers({
      now: Date.parse(instant),
      doNotFake: [...TIMER_APIS],
    });
  });
  afterEach(() => jest.useRealTimers());

  test('a new entry takes the local date', async () => {
    const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

    submitAmount('10');

    expect(await waitForRequest()).toMatchObject({ date: '2026-03-31' });
  });

  test.each([
    ['2025-12-31', '31 Dec 2025'],
    ['2026-01-01', '1 Jan 2026'],
  ])('an edit shows and keeps %s', async (date, expectedText) => {
    const { waitForRequest } = await renderEntryForm(
      { kind: 'expense', projectId: 'ruzafa', entryId: 'tiles' },
      buildRoutes([buildExpense({ id: 'tiles', date })]),
    );
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    submitAmount('10');

    const body = await waitForRequest('PUT /money-entries/tiles');
    expect(body).toMatchObject({ date });
  });
});
