import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, renderScreen } from '@/testing';
import type { RetainedContract } from '../api';
import { RetainedContractScreen } from '../screens/RetainedContractScreen';
import { RetainedContractsScreen } from '../screens/RetainedContractsScreen';

const RECORD: RetainedContract = {
  id: 'record',
  createdAt: '2026-05-01T10:00:00Z',
  expiresAt: '2032-05-01T10:00:00Z',
  snapshot: {
    contractId: 'contract',
    createdAt: '2026-03-01T10:00:00Z',
    projectName: 'Ruzafa flat',
    projectAddress: 'C. de Cuba 12',
    companyName: 'Reformas Albiol',
    companyTaxId: 'B12345674',
    companyAddress: null,
    clientName: 'Elena Soler',
    terms: 'Permits are not included.',
    total: '400.00',
    budgets: [],
    milestones: [
      {
        id: 'tiling',
        title: 'Tiling complete',
        amount: '400.00',
        paidAmount: '0.00',
        balance: '400.00',
        state: 'failed',
        stateChangedAt: '2026-03-09T10:00:00Z',
        events: [],
        payments: [
          {
            id: 'payment',
            method: 'debit',
            date: '2026-03-02',
            amount: '400.00',
            reversedAt: '2026-03-09T10:00:00Z',
            isReversible: false,
          },
        ],
      },
    ],
  },
};
const routes = { 'GET /account/retained-contracts': createPage([RECORD]) };

test.each([
  ['contractor', 'Elena Soler'],
  ['client', 'Reformas Albiol'],
] as const)(
  'the list names the other party to a %s',
  async (audience, name) => {
    await renderScreen(<RetainedContractsScreen />, { audience, routes });

    expect(await screen.findByText(name)).toBeOnTheScreen();
  },
);

test('a milestone of the record shows its returned debit', async () => {
  await renderScreen(
    <RetainedContractScreen route={{ params: { recordId: 'record' } }} />,
    { routes },
  );

  fireEvent.press(await screen.findByText('Tiling complete'));

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
});
