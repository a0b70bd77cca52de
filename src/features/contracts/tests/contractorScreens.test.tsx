import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, StubFailure } from '@/testing';
import type { Payment } from '../api';
import { ContractTab } from '../components/ContractTab';
import { ContractTermsScreen } from '../screens/ContractTermsScreen';
import { MilestoneScreen } from '../screens/MilestoneScreen';
import { RecordPaymentScreen } from '../screens/RecordPaymentScreen';
import { buildContract, CONTRACT_ROUTE } from './factories';

const PAYMENT_ROUTE = 'POST /milestones/tiling/payments';
const ROUTE = { params: { projectId: 'project', milestoneId: 'tiling' } };
const PAYMENT: Payment = {
  id: 'payment',
  method: 'cash',
  date: '2026-03-02',
  amount: '100.00',
  reversedAt: null,
  isReversible: true,
};

test('without an approved budget, no contract is offered', async () => {
  await renderScreen(<ContractTab projectId="project" />, {
    routes: {
      [CONTRACT_ROUTE]: new StubFailure(404, { code: 'no_contract' }),
      'GET /projects/project/contract-basis': {
        approvedTotal: null,
        depositTotal: '0.00',
      },
    },
  });

  expect(await screen.findByText('Go to the budget')).toBeOnTheScreen();
  expect(screen.queryByText('Create contract')).toBeNull();
});

test('offline, requesting and recording are disabled with the reason', async () => {
  const { setIsOnline } = await renderScreen(
    <ContractTab projectId="project" />,
    {
      routes: { [CONTRACT_ROUTE]: buildContract() },
    },
  );
  await screen.findByText('Request');

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('a second submit after a failure repeats the payment ID', async () => {
  const responses = [{}, new StubFailure(504, { message: 'No answer.' })];
  const { requests, onNavigate } = await renderScreen(
    <RecordPaymentScreen route={ROUTE} />,
    {
      routes: {
        [CONTRACT_ROUTE]: buildContract(),
        [PAYMENT_ROUTE]: () => responses.pop(),
      },
    },
  );
  fireEvent.press(await screen.findByText('Save payment'));
  await screen.findByText('No answer.');

  fireEvent.press(screen.getByText('Save payment'));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  const [first, second] = requests.filter(
    ({ route }) => route === PAYMENT_ROUTE,
  );
  expect(first?.body).toMatchObject({
    id: expect.any(String),
    amount: '400.00',
  });
  expect(second?.body).toEqual(first?.body);
});

test('a refused amount shows at its field and stays typed', async () => {
  const refusal = new StubFailure(422, {
    fieldErrors: { amount: 'Only €400.00 is left to pay.' },
  });
  await renderScreen(<RecordPaymentScreen route={ROUTE} />, {
    routes: { [CONTRACT_ROUTE]: buildContract(), [PAYMENT_ROUTE]: refusal },
  });

  fireEvent.changeText(await screen.findByLabelText('Amount received'), '500');
  fireEvent.press(screen.getByText('Save payment'));

  expect(
    await screen.findByText('Only €400.00 is left to pay.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('500');
});

test('a payment cannot be reversed during a collection', async () => {
  const contract = buildContract({
    state: 'collecting',
    actions: [],
    payments: [PAYMENT],
  });

  await renderScreen(<MilestoneScreen route={ROUTE} />, {
    routes: { [CONTRACT_ROUTE]: contract },
  });

  expect(await screen.findByText(/^Cash/)).toBeOnTheScreen();
  expect(screen.queryByText('Reverse')).toBeNull();
});

test('a removed milestone says so', async () => {
  await renderScreen(<MilestoneScreen route={ROUTE} />, {
    routes: { [CONTRACT_ROUTE]: buildContract({ id: 'other' }) },
  });

  expect(
    await screen.findByText('This milestone was removed'),
  ).toBeOnTheScreen();
});

test('the terms name both parties and quote the company', async () => {
  await renderScreen(<ContractTermsScreen route={ROUTE} />, {
    routes: { [CONTRACT_ROUTE]: buildContract() },
  });

  expect(
    await screen.findByText('Between Reformas Albiol and Elena Soler'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Permits are not included.')).toBeOnTheScreen();
});
