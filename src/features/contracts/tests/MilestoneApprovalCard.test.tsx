import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import type { Contract } from '../api';
import { MilestoneApprovalCard } from '../components/MilestoneApprovalCard';
import { buildContract, CONTRACT_ROUTE } from './factories';

function renderCard(fields: Partial<Contract> = {}) {
  const contract = buildContract(
    { state: 'requested', actions: ['approve', 'dispute'] },
    fields,
  );
  return renderScreen(
    <MilestoneApprovalCard projectId="project" milestoneId="tiling" />,
    {
      audience: 'client',
      routes: {
        [CONTRACT_ROUTE]: contract,
        'POST /milestones/tiling/approve': {},
      },
    },
  );
}

test('an approval without a mandate opens the transfer details', async () => {
  const { onNavigate } = await renderCard();

  fireEvent.press(await screen.findByText('Approve'));

  await screen.findByText('Approved. You can now pay by transfer.');
  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'Milestone',
    params: { milestoneId: 'tiling' },
  });
});

test('an approval with a mandate stays on the screen', async () => {
  const { onNavigate } = await renderCard({ mandateStatus: 'active' });

  fireEvent.press(await screen.findByText('Approve and pay'));
  fireEvent.press(await screen.findByText('Pay €400.00'));

  await screen.findByText('Approved. It will be debited from your account.');
  expect(onNavigate).not.toHaveBeenCalled();
});

test('an approved milestone without a mandate still asks for its transfer', async () => {
  const { milestones } = buildContract({ state: 'approved', actions: [] });

  await renderCard({ milestones });

  expect(
    await screen.findByRole('button', { name: 'Pay by transfer' }),
  ).toBeOnTheScreen();
});
