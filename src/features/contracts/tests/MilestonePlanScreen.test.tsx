import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, StubFailure, type StubRoutes } from '@/testing';
import { MilestonePlanScreen } from '../screens/MilestonePlanScreen';
import { buildContract, buildMilestone, CONTRACT_ROUTE } from './factories';

const CREATE_ROUTE = 'POST /projects/project/contract';

async function renderEditor(routes: StubRoutes = {}) {
  const result = await renderScreen(
    <MilestonePlanScreen route={{ params: { projectId: 'project' } }} />,
    {
      routes: {
        [CONTRACT_ROUTE]: new StubFailure(404, { code: 'no_contract' }),
        'GET /projects/project/contract-basis': {
          approvedTotal: '1000.00',
          depositTotal: '250.00',
        },
        [CREATE_ROUTE]: buildContract(),
        ...routes,
      },
    },
  );
  await screen.findByText('Add milestone');
  return result;
}

test('states the difference and blocks saving', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Amount 1'), '400');
  fireEvent.changeText(screen.getByLabelText('Amount 2'), '500');

  expect(await screen.findByText(/€100.00 short/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save contract' })).toBeDisabled();
});

test('saves a common split as amounts, with the deposit applied', async () => {
  const { requests, onNavigate } = await renderEditor();

  fireEvent.press(screen.getByText('30/40/30'));
  fireEvent.press(screen.getByText('Save contract'));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(requests.find(({ route }) => route === CREATE_ROUTE)?.body).toEqual({
    shouldApplyDeposits: true,
    milestones: [
      { id: null, title: 'On signing', amount: '300.00' },
      { id: null, title: 'Stage 1 done', amount: '400.00' },
      { id: null, title: 'Handover', amount: '300.00' },
    ],
  });
});

test('switching to amounts keeps the split', async () => {
  await renderEditor();
  fireEvent.press(screen.getByText('30/40/30'));

  fireEvent.press(screen.getByText('Amounts'));

  expect(await screen.findByLabelText('Amount 2')).toHaveDisplayValue('400.00');
});

test('a new milestone starts with the difference', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Amount 1'), '400');

  fireEvent.press(screen.getByText('Add milestone'));

  expect(await screen.findByLabelText('Amount 3')).toHaveDisplayValue('600.00');
});

test('a requested milestone has no fields', async () => {
  const milestones = [
    buildMilestone({ isEditable: false }),
    buildMilestone({ id: 'keys' }),
  ];

  await renderEditor({
    [CONTRACT_ROUTE]: buildContract({}, { total: '800.00', milestones }),
  });

  expect(screen.queryByLabelText('Amount 1')).toBeNull();
  expect(screen.getByLabelText('Amount 2')).toHaveDisplayValue('400.00');
});
