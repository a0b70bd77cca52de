import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  renderScreen,
  StubFailure,
  type StubRoutes,
} from '@/testing';
import type { Budget } from '../domain/types';
import { PortalBudgetsTab } from '../screens/PortalBudgetsTab';
import {
  BUDGET_ID,
  buildBudget,
  buildLine,
  PROJECT_ID,
  SENT_FIELDS,
} from './factories';
import { pressButton } from './renderBudget';

const PATH = `/portal/budgets/${BUDGET_ID}`;
const APPROVE_LABEL = 'Approve with obligation to pay · €121.00';

function renderTab(fields: Partial<Budget> = {}, routes: StubRoutes = {}) {
  const budget = buildBudget([buildLine()], { ...SENT_FIELDS, ...fields });
  return renderScreen(<PortalBudgetsTab projectId={PROJECT_ID} />, {
    audience: 'client',
    routes: {
      [`GET /portal/projects/${PROJECT_ID}/budgets`]: createPage([budget]),
      [`GET ${PATH}`]: budget,
      ...routes,
    },
  });
}

test('one tap approves the version on the screen', async () => {
  await renderTab({}, { [`POST ${PATH}/approve`]: {} });

  await pressButton(APPROVE_LABEL);

  expect(await screen.findByText('You approved Budget v1')).toBeOnTheScreen();
});

test("approving a superseded version shows the server's message", async () => {
  const failure = new StubFailure(409, {
    message: 'This version was replaced.',
  });
  await renderTab({}, { [`POST ${PATH}/approve`]: failure });

  await pressButton(APPROVE_LABEL);

  expect(
    await screen.findByText('This version was replaced.'),
  ).toBeOnTheScreen();
});

test('approval is disabled offline, with the reason', async () => {
  const { setIsOnline } = await renderTab();
  const button = await screen.findByRole('button', { name: APPROVE_LABEL });

  await setIsOnline(false);

  expect(button).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('a rejection is sent with its reason', async () => {
  const rejectBudget = jest.fn(request => request.body);
  await renderTab({}, { [`POST ${PATH}/reject`]: rejectBudget });

  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Too high');
  await pressButton('Send rejection');

  await screen.findByText('Reformas Albiol has your answer');
  expect(rejectBudget).toHaveReturnedWith({ reason: 'Too high' });
});

test('a recorded approval is labelled as recorded', async () => {
  await renderTab({
    state: 'approved',
    approvedAt: '2027-01-05T10:00:00Z',
    approvalChannel: 'phone',
  });

  expect(
    await screen.findByText(
      'Approved by phone, as recorded by the contractor on 5 Jan 2027.',
    ),
  ).toBeOnTheScreen();
});
