import { expect } from '@playwright/test';
import {
  createApprovedProject,
  createRequestedMilestone,
  returnLastDebit,
} from '../support/contracts';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const PROJECT = 'Ruzafa flat';

const openContract = (phone: Phone, project = PROJECT) =>
  phone.openProject(project, 'contract');
const openMilestones = (phone: Phone) =>
  phone.openClientProject(PROJECT, 'milestones');

/** Opens the tab, and then taps each text. One that starts with `contracts.` is a key. */
function tapThrough(
  openTab: (phone: Phone) => Promise<void>,
  ...texts: string[]
) {
  return async (phone: Phone) => {
    await openTab(phone);
    for (const text of texts) {
      await phone.tapText(text.startsWith('contracts.') ? phone.t(text) : text);
    }
  };
}

async function createContractorWithDeposit() {
  const { contractor, project } = await createApprovedProject();
  const deposit = {
    kind: 'income',
    category: 'client_payment',
    date: '2026-03-02',
    amount: '300',
  };
  await contractor.post(`/projects/${project.id}/money-entries`, deposit);
  return contractor;
}

async function createClientWithApproval() {
  const { client, milestonePath } = await createRequestedMilestone();
  await client.post(`${milestonePath}/approve`);
  return client;
}

async function createContractorWithReturnedDebit() {
  const { contractor, client, project, milestonePath, fetchContract } =
    await createRequestedMilestone({
      hasMandate: true,
    });
  await contractor.post(`${milestonePath}/payments`, {
    amount: '100',
    date: '2026-03-02',
    method: 'cash',
  });
  await client.post(`${milestonePath}/approve`);
  await expect.poll(fetchContract).toMatchObject({ collectedAmount: '400.00' });
  await returnLastDebit(project.id);
  await expect.poll(fetchContract).toMatchObject({ collectedAmount: '100.00' });
  return contractor;
}

async function createContractorPaidInFull() {
  const { contractor, fetchContract } = await createRequestedMilestone();
  for (const { id, amount } of (await fetchContract()).milestones) {
    const payment = { amount, date: '2026-03-02', method: 'transfer' };
    await contractor.post(`/milestones/${id}/payments`, payment);
  }
  return contractor;
}

const openPatraix = (phone: Phone) => openContract(phone, 'Patraix kitchen');

export const contractsScenes: Scene[] = [
  { name: 'contracts-tab', account: 'contractor', open: openContract },
  { name: 'contracts-disputed', account: 'contractor', open: openPatraix },
  {
    name: 'contracts-paid-in-full',
    account: createContractorPaidInFull,
    open: openContract,
  },
  {
    name: 'contracts-cancelled',
    account: 'contractor',
    open: phone => openContract(phone, 'Torrent kitchen'),
  },
  {
    name: 'contracts-no-budget',
    account: 'contractor',
    open: phone => openContract(phone, 'El Carmen loft'),
  },
  {
    name: 'contracts-proposal',
    account: 'contractor',
    open: phone => openContract(phone, 'Campanar painting'),
  },
  {
    name: 'contracts-editor-split',
    account: createContractorWithDeposit,
    open: tapThrough(openContract, 'contracts.empty.create', '30/40/30'),
  },
  {
    name: 'contracts-editor-difference',
    account: createContractorWithDeposit,
    async open(phone) {
      await tapThrough(openContract, 'contracts.empty.create')(phone);
      await phone.fillField(`${phone.t('contracts.plan.amount')} 1`, '400');
      await phone.fillField(`${phone.t('contracts.plan.amount')} 2`, '500');
    },
  },
  {
    name: 'contracts-editor-locked',
    account: 'contractor',
    open: tapThrough(openContract, 'contracts.plan.edit'),
  },
  {
    name: 'contracts-terms',
    account: 'contractor',
    open: tapThrough(openContract, 'contracts.terms.title'),
  },
  {
    name: 'contracts-milestone-paid',
    account: 'contractor',
    open: tapThrough(openContract, 'First fix complete'),
  },
  {
    name: 'contracts-milestone-disputed',
    account: 'contractor',
    open: tapThrough(openPatraix, 'Worktop and appliances'),
  },
  {
    name: 'contracts-milestone-returned',
    account: createContractorWithReturnedDebit,
    open: tapThrough(openContract, 'On signing'),
  },
  {
    name: 'contracts-record-payment',
    account: 'contractor',
    open: tapThrough(openContract, 'contracts.payment.record'),
  },
  { name: 'contracts-client-tab', account: 'client', open: openMilestones },
  {
    name: 'contracts-client-empty',
    account: 'client',
    open: phone => phone.openClientProject('Malvarrosa bathroom', 'milestones'),
  },
  {
    name: 'contracts-client-offline',
    account: 'client',
    async open(phone) {
      await tapThrough(openMilestones, 'Tiling complete')(phone);
      await phone.setAirplaneMode(true);
    },
  },
  {
    name: 'contracts-client-approval',
    account: 'client',
    open: tapThrough(openMilestones, 'contracts.approval.approveAndPay'),
  },
  {
    name: 'contracts-client-dispute',
    account: 'client',
    open: tapThrough(openMilestones, 'contracts.dispute.open'),
  },
  {
    name: 'contracts-client-mandate',
    account: 'client',
    open: tapThrough(openMilestones, 'contracts.mandate.title'),
  },
  {
    name: 'contracts-client-transfer',
    account: createClientWithApproval,
    open: openMilestones,
  },
  {
    name: 'contracts-client-mandate-form',
    account: createClientWithApproval,
    open: tapThrough(openMilestones, 'contracts.mandate.setUp'),
  },
];
