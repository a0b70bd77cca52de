import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, type StubRequest } from '@/testing';
import type { Dashboard } from '../api';
import { DashboardScreen } from '../screens/DashboardScreen';
import { buildDashboard, TOTALS } from './fixtures';

const APPROVAL = {
  subjectId: 'subject',
  projectId: 'ruzafa',
  projectName: 'Ruzafa flat',
  version: 2,
  title: 'Tiling complete',
  amount: '9680.00',
  pendingSince: '2026-01-08T10:00:00Z',
};

async function renderDashboard(fields: Partial<Dashboard> = {}) {
  const getDashboard = ({ query }: StubRequest) =>
    JSON.stringify(query).includes('this_year')
      ? buildDashboard({ totals: { ...TOTALS, marginPct: '22.5' } })
      : buildDashboard(fields);
  const result = await renderScreen(<DashboardScreen />, {
    routes: { 'GET /dashboard': getDashboard },
  });
  await screen.findByText('Business margin');
  return result;
}

async function selectPeriod(name: string) {
  fireEvent.press(screen.getByRole('button', { name: /^Period/ }));
  fireEvent.press(await screen.findByText(name));
}

test('the margin excluding VAT is beside the margin', async () => {
  await renderDashboard();

  expect(screen.getByText('€11,136.00 · 24.6% excl. VAT')).toBeOnTheScreen();
});

test('a company without projects is asked to create one', async () => {
  const { onNavigate } = await renderDashboard({ projectCount: 0 });

  fireEvent.press(screen.getByRole('button', { name: 'New project' }));

  expect(onNavigate.mock.calls[0][0].payload.name).toBe('ProjectForm');
});

test('choosing a period shows its margin', async () => {
  await renderDashboard();

  await selectPeriod('This year');

  expect(await screen.findByText('22.5%')).toBeOnTheScreen();
});

test("a period that is not cached never shows another period's totals", async () => {
  const { setIsOnline } = await renderDashboard();
  await setIsOnline(false);

  await selectPeriod('This year');

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText('29.0%')).not.toBeOnTheScreen();
});

test("touching the chart shows that month's figures", async () => {
  await renderDashboard();
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 50 } });

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
  expect(screen.getByText('−12.5%')).toBeOnTheScreen();
});

test('a screen reader steps through the months', async () => {
  await renderDashboard();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'December 2026: no income',
  });
});

test.each([
  ['budget', 'Budget v2', 'Budget', { budgetId: 'subject' }],
  ['change_order', 'Change order 2', 'Budget', { budgetId: 'subject' }],
  [
    'requested_milestone',
    'Tiling complete',
    'Milestone',
    { milestoneId: 'subject' },
  ],
  [
    'disputed_milestone',
    'Payment disputed',
    'Milestone',
    { milestoneId: 'subject' },
  ],
] as const)(
  'a pending %s opens its subject',
  async (kind, title, name, params) => {
    const { onNavigate } = await renderDashboard({
      pendingApprovals: [{ ...APPROVAL, kind }],
    });

    fireEvent.press(screen.getByText(title));

    expect(onNavigate.mock.calls[0][0].payload).toMatchObject({ name, params });
  },
);
