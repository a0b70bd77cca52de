import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fakeSocket,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import type { Contract, Milestone } from '../api';
import { PortalMilestonesTab } from '../components/PortalMilestonesTab';
import { MandateSetupScreen } from '../screens/MandateSetupScreen';
import { buildContract, CONTRACT_ROUTE } from './factories';

const APPROVE_ROUTE = 'POST /milestones/tiling/approve';
const REQUESTED: Partial<Milestone> = {
  state: 'requested',
  actions: ['approve', 'dispute'],
};
const APPROVED: Partial<Milestone> = {
  state: 'approved',
  actions: [],
  isApprovedByCaller: true,
};
const ACTIVE_MANDATE: Partial<Contract> = {
  mandateStatus: 'active',
  mandateLastDigits: '4821',
};

async function renderTab(
  contract: StubRoutes[string],
  routes: StubRoutes = {},
) {
  const result = await renderScreen(
    <PortalMilestonesTab projectId="project" />,
    {
      audience: 'client',
      routes: { [CONTRACT_ROUTE]: contract, [APPROVE_ROUTE]: {}, ...routes },
    },
  );
  await screen.findByText('Tiling complete');
  return {
    ...result,
    listApprovals: () =>
      result.requests.filter(({ route }) => route === APPROVE_ROUTE),
  };
}

test('approval sends the balance that was shown', async () => {
  const { listApprovals } = await renderTab(buildContract(REQUESTED));

  fireEvent.press(screen.getByText('Approve'));

  await screen.findByText(/You can now pay by transfer/);
  expect(listApprovals()).toMatchObject([
    { query: { expectedBalance: '400.00' } },
  ]);
});

test('a debit is approved only after a question that names the amount and account', async () => {
  const { listApprovals } = await renderTab(
    buildContract(REQUESTED, ACTIVE_MANDATE),
  );

  fireEvent.press(screen.getByText('Approve and pay'));

  expect(
    await screen.findByText(/€400.00 from your account ending in 4821/),
  ).toBeOnTheScreen();
  expect(listApprovals()).toEqual([]);
});

test('offline, the answers are disabled with the reason', async () => {
  const { setIsOnline } = await renderTab(buildContract(REQUESTED));

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Dispute' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('a failed approval is not repeated, and the contract is fetched again', async () => {
  const contracts = [buildContract(APPROVED), buildContract(REQUESTED)];
  const { listApprovals } = await renderTab(() => contracts.pop(), {
    [APPROVE_ROUTE]: new StubFailure(504, {}),
  });

  fireEvent.press(screen.getByText('Approve'));

  await screen.findByText('Pay by transfer');
  expect(listApprovals()).toHaveLength(1);
});

test('a dispute needs a reason', async () => {
  await renderTab(buildContract(REQUESTED));

  fireEvent.press(screen.getByText('Dispute'));
  fireEvent.press(await screen.findByText('Send dispute'));

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('an approved milestone with no mandate lets the client copy the IBAN', async () => {
  const { services } = await renderTab(buildContract(APPROVED));

  fireEvent.press(screen.getByLabelText('Copy IBAN'));

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'ES9121000418450200051332',
  );
});

test('no transfer is asked for while the mandate is with the bank', async () => {
  await renderTab(buildContract(APPROVED, { mandateStatus: 'pending' }));

  expect(screen.queryByText('Pay by transfer')).toBeNull();
});

test('without a gateway, direct debit is not mentioned', async () => {
  await renderTab(buildContract(REQUESTED, { isDebitAvailable: false }));

  expect(screen.queryByText(/direct debit/i)).toBeNull();
});

test('a socket event shows the new state', async () => {
  const contracts = [buildContract(REQUESTED), buildContract({ actions: [] })];
  await renderTab(() => contracts.pop());

  fakeSocket.receiveEvent('milestone:updated', { projectId: 'project' });

  await waitFor(() => expect(screen.getByText('Requested')).toBeOnTheScreen());
});

test('the mandate form lists the approved amounts that it will collect', async () => {
  await renderScreen(
    <MandateSetupScreen route={{ params: { projectId: 'project' } }} />,
    {
      audience: 'client',
      routes: { [CONTRACT_ROUTE]: buildContract(APPROVED) },
    },
  );

  expect(await screen.findByText('Tiling complete')).toBeOnTheScreen();
  expect(screen.getByText('€400.00')).toBeOnTheScreen();
});
