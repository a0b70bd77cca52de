import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useQueuedWrites } from '@/shared/infrastructure/queue';
import { createPage, fakeSocket, renderScreen, StubFailure } from '@/testing';
import type { StubRequest, StubRoutes } from '@/testing';
import type { Report } from '../api';
import { ReportsTab } from '../components/ReportsTab';
import { ReportComposerScreen } from '../screens/ReportComposerScreen';

const PROJECT = {
  id: 'p1',
  name: 'Ruzafa flat',
  clientName: 'Elena Soler',
  status: 'in_progress',
  percentComplete: 48,
  memberCount: 1,
};
const REPORT: Report = {
  id: 'r1',
  projectId: 'p1',
  text: 'The brick wall is sealed.',
  percentComplete: 48,
  media: [],
  publishedAt: '2020-01-04T12:00:00Z',
};
const LIST_ROUTE = 'GET /projects/p1/reports';
const PUBLISH_ROUTE = 'POST /projects/p1/reports';
const TEXT_LABEL = 'What has been done?';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function renderTimeline(routes: StubRoutes, audience?: 'client') {
  return renderScreen(<ReportsTab projectId="p1" />, { routes, audience });
}

/** The composer, which opens again to edit the first report that it queues. */
function Composer({ projectId }: { projectId?: string }) {
  const queuedId = useQueuedWrites()[0]?.record.id;
  const [reportId, setReportId] = useState<string>();
  if (queuedId && !reportId) {
    setReportId(queuedId);
  }
  return (
    <ReportComposerScreen
      key={reportId}
      route={{ params: { projectId, reportId } }}
    />
  );
}

/** Renders the composer, with the timeline beside it to show what was queued. */
async function renderComposer(routes: StubRoutes = {}, projectId?: string) {
  const result = await renderScreen(
    <>
      <Composer projectId={projectId} />
      <ReportsTab projectId="p1" />
    </>,
    {
      routes: {
        'GET /projects': createPage([PROJECT]),
        [LIST_ROUTE]: createPage([]),
        ...routes,
      },
    },
  );
  await screen.findByLabelText(TEXT_LABEL);
  return result;
}

async function publishText(text: string) {
  fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), text);
  await pressButton('Publish report');
}

describe('the timeline', () => {
  test('gives a client the reports and no actions', async () => {
    await renderTimeline({ [LIST_ROUTE]: createPage([REPORT]) }, 'client');

    expect(await screen.findByText(REPORT.text)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('shows the year of a report from another year', async () => {
    await renderTimeline({ [LIST_ROUTE]: createPage([REPORT]) });

    expect(await screen.findByText('2020')).toBeOnTheScreen();
  });

  test('shows a report that the socket announces', async () => {
    const reports: Report[] = [];
    const listReports = () => createPage([...reports]);
    await renderTimeline({ [LIST_ROUTE]: listReports }, 'client');
    await screen.findByText('No reports yet');

    reports.push(REPORT);
    act(() => fakeSocket.receiveEvent('report:published', { projectId: 'p1' }));

    expect(await screen.findByText('48% complete')).toBeOnTheScreen();
  });

  test('deletes a report only after a confirmation', async () => {
    const deleteReport = jest.fn();
    await renderTimeline({
      [LIST_ROUTE]: createPage([REPORT]),
      'DELETE /projects/p1/reports/r1': deleteReport,
    });

    await pressButton(/^Actions for the report/);
    await pressButton('Delete report');
    await screen.findByText('Delete this report?');
    expect(deleteReport).not.toHaveBeenCalled();
    await pressButton('Delete');

    await waitFor(() => expect(deleteReport).toHaveBeenCalled());
  });
});

describe('the composer', () => {
  test("sends the text, and the progress stepped from the project's", async () => {
    const publish = jest.fn(({ body }: StubRequest) => ({
      ...REPORT,
      ...body,
    }));
    await renderComposer({ [PUBLISH_ROUTE]: publish }, 'p1');

    await pressButton('More progress');
    await publishText(' Tiled. ');

    await waitFor(() => expect(publish).toHaveBeenCalled());
    expect(publish.mock.calls[0]?.[0].body).toMatchObject({
      text: 'Tiled.',
      percentComplete: 50,
      mediaIds: [],
    });
  });

  test('needs text or a photo', async () => {
    await renderComposer({}, 'p1');

    await publishText(' ');

    expect(await screen.findByText(/Write a few words/)).toBeOnTheScreen();
  });

  test.each(['101', '-1', '4.5', ''])('refuses %p percent', async percent => {
    await renderComposer({}, 'p1');

    fireEvent.changeText(screen.getByLabelText('Percent complete'), percent);
    await publishText('Tiled.');

    expect(await screen.findByText(/from 0 to 100/)).toBeOnTheScreen();
  });

  test('preselects the only open project', async () => {
    await renderComposer();

    expect(
      screen.getByRole('button', { name: 'Project: Ruzafa flat' }),
    ).toBeOnTheScreen();
  });

  test('starts from the progress of the project that is chosen', async () => {
    const otherProject = { ...PROJECT, id: 'p2', name: 'Patraix kitchen' };
    await renderComposer({
      'GET /projects': createPage([otherProject, PROJECT]),
    });

    await pressButton('Project: Choose');
    fireEvent.press(await screen.findByText('Ruzafa flat'));

    await waitFor(() =>
      expect(screen.getByLabelText('Percent complete')).toHaveDisplayValue(
        '48',
      ),
    );
  });

  test('queues a report offline, as pending', async () => {
    const { setIsOnline } = await renderComposer({}, 'p1');
    await setIsOnline(false);

    await publishText('Tiled.');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('replaces a queued report that is edited', async () => {
    const { setIsOnline } = await renderComposer({}, 'p1');
    await setIsOnline(false);
    await publishText('Tiled.');

    await publishText('Tiled and grouted.');

    expect(await screen.findByText('Tiled and grouted.')).toBeOnTheScreen();
    expect(screen.queryByText('Tiled.')).not.toBeOnTheScreen();
  });

  test('keeps an edit whose report was sent meanwhile', async () => {
    const publish = ({ body }: StubRequest) => ({ ...REPORT, ...body });
    const routes = { [PUBLISH_ROUTE]: publish };
    const { setIsOnline } = await renderComposer(routes, 'p1');
    await setIsOnline(false);
    await publishText('Tiled.');
    await setIsOnline(true);

    await publishText('Tiled and grouted.');

    expect(await screen.findByText(/sent while you were/)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'Tiled and grouted.',
    );
  });

  test("keeps a refused report's text beside the server's message", async () => {
    const failure = new StubFailure(422, { message: 'Add it again.' });
    await renderComposer({ [PUBLISH_ROUTE]: failure }, 'p1');

    await publishText('Tiled.');

    expect(await screen.findByText('Add it again.')).toBeOnTheScreen();
    expect(screen.getByText('Tiled.')).toBeOnTheScreen();
  });
});
