import type { Schemas } from '../support/Account';
import { createDraft, createSentBudget } from '../support/budgets';
import { createProjectToSupply } from '../support/estimates';
import {
  createProject,
  createSharedProject,
  registerContractor,
} from '../support/factories';
import { openMoreLink } from '../support/more';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const openList = (phone: Phone) => openMoreLink(phone, 'estimates');
const openProfile = (phone: Phone) => openMoreLink(phone, 'company');

async function registerWithoutEstimates() {
  const contractor = await registerContractor();
  const { items } = await contractor.get<Schemas['EstimatePage']>('/estimates');
  await Promise.all(
    items.map(({ id }) => contractor.delete(`/estimates/${id}`)),
  );
  return contractor;
}

/** The company has no details yet. */
async function registerWithDraft() {
  const contractor = await registerContractor();
  await createDraft(contractor, (await createProject(contractor)).id);
  return contractor;
}

async function registerWithoutOrders() {
  const { contractor, client, project } = await createSharedProject();
  const { id } = await createSentBudget(contractor, project.id);
  await client.post(`/portal/budgets/${id}/approve`);
  return contractor;
}

const registerWithOrders = async () =>
  (await createProjectToSupply()).contractor;

async function openEditor(phone: Phone) {
  await openList(phone);
  await phone.tapText('Sage bathroom with walk-in shower');
}

async function openDraft(phone: Phone, buttonKey: string) {
  await phone.openProject('Ruzafa flat');
  await phone.tapText(phone.t('budgets.name.budget', { version: 1 }));
  await phone.tapButton(phone.t(buttonKey));
}

async function openDraftAction(phone: Phone, actionKey: string) {
  await openDraft(phone, 'common.moreActions');
  await phone.tapText(phone.t(actionKey));
}

async function openPurchaseList(phone: Phone) {
  await phone.openProject('Ruzafa flat');
  await phone.tapText(phone.t('budgets.tab.purchaseList'));
}

async function openPurchaseForm(phone: Phone) {
  await openPurchaseList(phone);
  await phone.getButton(phone.t('purchases.markPurchased')).first().click();
}

export const estimatesScenes: Scene[] = [
  { name: 'estimates-list', account: 'contractor', open: openList },
  {
    name: 'estimates-empty',
    account: registerWithoutEstimates,
    open: openList,
  },
  { name: 'estimates-editor', account: 'contractor', open: openEditor },
  {
    name: 'estimates-editor-example',
    account: 'contractor',
    async open(phone) {
      await openList(phone);
      await phone.tapText('Bathroom');
    },
  },
  {
    name: 'estimates-editor-empty-offline',
    account: registerContractor,
    async open(phone) {
      await openList(phone);
      await phone.waitForData();
      await phone.setAirplaneMode(true);
      await phone.tapButton(phone.t('estimates.new'));
      await phone.fillField(phone.t('estimates.name'), 'Terrace');
      await phone.tapButton(phone.t('estimates.create'));
    },
  },
  {
    name: 'estimates-line',
    account: 'contractor',
    async open(phone) {
      await openEditor(phone);
      await phone.tapText('Strip walls and floor');
    },
  },
  {
    name: 'estimates-actions',
    account: 'contractor',
    async open(phone) {
      await openEditor(phone);
      await phone.tapButton(phone.t('common.moreActions'));
    },
  },
  {
    name: 'estimates-choose',
    account: registerWithDraft,
    open: phone => openDraft(phone, 'budgets.editor.startFromEstimate'),
  },
  {
    name: 'estimates-area',
    account: registerWithDraft,
    async open(phone) {
      await openDraft(phone, 'budgets.editor.startFromEstimate');
      await phone.tapText('Bathroom');
      await phone.fillField(phone.t('estimates.area'), '6');
    },
  },
  {
    name: 'estimates-save-as',
    account: registerWithDraft,
    open: phone => openDraftAction(phone, 'budgets.menu.saveEstimate'),
  },
  {
    name: 'budgetPdfs-export',
    account: registerWithDraft,
    open: phone => openDraftAction(phone, 'budgets.menu.exportPdf'),
  },
  { name: 'companies-profile', account: 'contractor', open: openProfile },
  {
    name: 'companies-profile-error',
    account: registerContractor,
    async open(phone) {
      await openProfile(phone);
      await phone.fillField(phone.t('companies.details.taxId.label'), 'B123');
      await phone.tapButton(phone.t('common.save'));
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'companies-missing-details',
    account: registerWithDraft,
    open: phone => openDraft(phone, 'budgets.editor.send'),
  },
  { name: 'purchases-list', account: 'contractor', open: openPurchaseList },
  {
    name: 'purchases-empty',
    account: registerWithoutOrders,
    open: openPurchaseList,
  },
  { name: 'purchases-form', account: 'contractor', open: openPurchaseForm },
  {
    name: 'purchases-recorded',
    account: registerWithOrders,
    async open(phone) {
      await openPurchaseForm(phone);
      await phone.tapButton(phone.t('purchases.form.save'));
      await phone.getText(phone.t('purchases.recorded')).waitFor();
    },
  },
];
