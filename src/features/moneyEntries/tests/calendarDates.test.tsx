/** @jest-environment ./jest.timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { buildExpense, buildRoutes } from './fixtures';
import { renderEntryForm, submitAmount } from './renderEntryForm';

declare function setTimeZone(timeZone: string): void;

// At any instant, the date in one of the first two zones differs from the date in UTC.
const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Madrid'];

describe.each(TIME_ZONES)('in %s', timeZone => {
  const getLocalDate = () =>
    new Date().toLocaleDateString('en-CA', { timeZone });
  beforeEach(() => setTimeZone(timeZone));

  test('a new entry takes the local date', async () => {
    const dateBefore = getLocalDate();
    const { waitForRequest } = await renderEntryForm({ kind: 'expense' });

    submitAmount('10');

    const body = await waitForRequest();
    expect([dateBefore, getLocalDate()]).toContain(body?.date);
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
