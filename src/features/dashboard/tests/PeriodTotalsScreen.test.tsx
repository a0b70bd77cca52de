import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen, type StubRoutes } from '@/testing';
import { DEFAULT_PERIOD } from '../domain/periods';
import { PeriodTotalsScreen } from '../screens/PeriodTotalsScreen';
import { JANUARY, TOTALS } from './fixtures';

const CANCELLED_ENTRY = {
  id: 'entry',
  kind: 'expense',
  category: 'labour',
  date: '2027-01-04',
  amount: '300.00',
  note: '',
  project: { name: 'Torrent kitchen', status: 'cancelled' },
};
const EXPORT = { id: 'export', fileName: 'january.zip', url: null };

async function renderPeriod(routes: StubRoutes = {}) {
  const projects = [
    { projectId: 'ruzafa', projectName: 'Ruzafa flat', totals: TOTALS },
  ];
  const result = await renderScreen(
    <PeriodTotalsScreen route={{ params: DEFAULT_PERIOD }} />,
    {
      routes: {
        'GET /dashboard/project-ranking': {
          period: JANUARY,
          totals: TOTALS,
          projects,
        },
        'GET /money-entries': createPage([CANCELLED_ENTRY]),
        'POST /money-exports': { ...EXPORT, state: 'pending' },
        ...routes,
      },
    },
  );
  await screen.findByText('January 2027');
  return result;
}

function findShareButton() {
  fireEvent.press(screen.getByText('Export for your accountant'));
  return screen.findByRole('button', { name: 'Share ZIP file' });
}

test("a cancelled project's entry is labelled", async () => {
  await renderPeriod();

  expect(await screen.findByText('Cancelled project')).toBeOnTheScreen();
});

test("a ranked project opens that project's Money tab", async () => {
  const { onNavigate } = await renderPeriod();

  fireEvent.press(screen.getByRole('tab', { name: 'Projects' }));
  fireEvent.press(await screen.findByText('Ruzafa flat'));

  expect(onNavigate.mock.calls[0][0].payload.params).toEqual({
    projectId: 'ruzafa',
    tab: 'money',
  });
});

test('a ready export goes to the share sheet', async () => {
  const readyExport = { ...EXPORT, state: 'ready', url: 'http://api.test/zip' };
  const { services } = await renderPeriod({
    'GET /money-exports/export': readyExport,
  });

  fireEvent.press(await findShareButton());

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/january.zip',
      name: 'january.zip',
      contentType: 'application/zip',
    }),
  );
});

test('a failed export says so', async () => {
  await renderPeriod({
    'GET /money-exports/export': { ...EXPORT, state: 'failed' },
  });

  fireEvent.press(await findShareButton());

  expect(await screen.findByText(/could not prepare/)).toBeOnTheScreen();
});

test('the export is disabled offline', async () => {
  const { setIsOnline } = await renderPeriod();

  await setIsOnline(false);

  expect(await findShareButton()).toBeDisabled();
});
