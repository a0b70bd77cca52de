import type { Schemas } from '../support/Account';
import { createDraft, createSentBudget } from '../support/budgets';
import { createSharedProject } from '../support/factories';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const TILE = 'Porcelain tile 60×60, sand matt';

async function openBudget(phone: Phone, projectName: string, version = 1) {
  await phone.openProject(projectName);
  await phone.tapText(phone.t('budgets.name.budget', { version }));
}

const openDraft = (phone: Phone) => openBudget(phone, 'Benimaclet bathroom');
const openOwnBudget = (phone: Phone) => openBudget(phone, 'Ruzafa flat');
const openClientTab = (phone: Phone) =>
  phone.openClientProject('Malvarrosa bathroom', 'budget');

/** Opens a screen, and taps the buttons with the labels of `keys` in turn. */
function tapThrough(open: Scene['open'], ...keys: string[]): Scene['open'] {
  return async phone => {
    await open(phone);
    for (const key of keys) {
      await phone.tapButton(phone.t(key));
    }
  };
}

function createDemoScene(
  name: string,
  open: Scene['open'],
  ...keys: string[]
): Scene {
  return {
    name: `budgets-${name}`,
    account: 'contractor',
    open: tapThrough(open, ...keys),
  };
}

async function createContractorWithoutBudget() {
  return (await createSharedProject()).contractor;
}

/** A draft at 10% VAT whose catalogue price has moved, with a long line and seven figures. */
async function createContractorWithWarnings() {
  const { contractor, project } = await createSharedProject();
  const { items } =
    await contractor.get<Schemas['ProductSearchPage']>('/products');
  const tile = {
    productId: items[0]?.id,
    description: TILE,
    unitPrice: '48',
    unitCost: '38',
    cataloguePrice: '38',
  };
  await createDraft(contractor, project.id, [
    {
      ...tile,
      chapter: 'Floors, walls and outdoor terraces',
      qty: '18000.5',
      vatPct: '10',
    },
    {
      description:
        'Scaffolding for the whole façade, with netting, permits and weekly inspection',
      unitPrice: '250000',
      discountPct: '5',
    },
  ]);
  return contractor;
}

async function createContractorWithRejection() {
  const { contractor, project, client } = await createSharedProject();
  const budget = await createSentBudget(contractor, project.id);
  await client.post(`/portal/budgets/${budget.id}/reject`, {
    reason: 'Can we use a cheaper tile?',
  });
  return contractor;
}

async function createContractorWithContract() {
  const { contractor, project, client } = await createSharedProject();
  const budget = await createSentBudget(contractor, project.id);
  await client.post(`/portal/budgets/${budget.id}/approve`);
  await contractor.post(`/projects/${project.id}/contract`, {
    milestones: [{ title: 'Handover', amount: budget.total }],
  });
  return contractor;
}

async function openAddToBudget(phone: Phone) {
  await phone.openTab(phone.t('common.tabs.catalogue'));
  await phone.tapText(TILE);
  await phone.tapButton(phone.t('catalogue.detail.addToBudget'));
}

const openTab = (phone: Phone) => phone.openProject('Ruzafa flat');
const openSentBudget = (phone: Phone) => openBudget(phone, 'El Carmen loft', 2);
const MENU = 'common.moreActions';

export const budgetsScenes: Scene[] = [
  createDemoScene('tab', openTab),
  createDemoScene('editor', openDraft),
  createDemoScene('menu', openDraft, MENU),
  createDemoScene('markup', openDraft, MENU, 'budgets.markup.title'),
  createDemoScene('vat', openDraft, MENU, 'budgets.vat.title'),
  createDemoScene('reorder', openDraft, MENU, 'budgets.editor.reorder'),
  createDemoScene('preview', openDraft, MENU, 'budgets.menu.preview'),
  createDemoScene('picker', openDraft, 'budgets.editor.addProduct'),
  createDemoScene(
    'line-errors',
    openDraft,
    'budgets.editor.addFreeLine',
    'budgets.line.save',
  ),
  createDemoScene('send', openDraft, 'budgets.editor.send'),
  createDemoScene('sent', openSentBudget),
  createDemoScene(
    'record-approval',
    openSentBudget,
    'budgets.recordApproval.title',
  ),
  createDemoScene('approved', phone => openBudget(phone, 'Campanar painting')),
  createDemoScene('add-product', openAddToBudget),
  createDemoScene('add-product-quantity', async phone => {
    await openAddToBudget(phone);
    await phone.tapText('Benimaclet bathroom');
  }),
  createDemoScene('product-line', async phone => {
    await openDraft(phone);
    await phone.tapText(TILE);
  }),
  createDemoScene('line-suggestions', async phone => {
    await tapThrough(openDraft, 'budgets.editor.addFreeLine')(phone);
    await phone.fillField(phone.t('budgets.line.description'), 'lay');
  }),
  createDemoScene('offline', async phone => {
    await openDraft(phone);
    await phone.waitForData();
    await phone.setAirplaneMode(true);
  }),
  {
    name: 'budgets-tab-empty',
    account: createContractorWithoutBudget,
    open: openTab,
  },
  {
    name: 'budgets-editor-empty',
    account: createContractorWithoutBudget,
    open: tapThrough(openTab, 'budgets.tab.newBudget'),
  },
  {
    name: 'budgets-warnings',
    account: createContractorWithWarnings,
    open: openOwnBudget,
  },
  {
    name: 'budgets-moved-prices',
    account: createContractorWithWarnings,
    async open(phone) {
      await openOwnBudget(phone);
      await phone.tapText(phone.t('budgets.movedPrices.notice', { count: 1 }));
    },
  },
  {
    name: 'budgets-rejected',
    account: createContractorWithRejection,
    open: openOwnBudget,
  },
  {
    name: 'budgets-change-order',
    account: createContractorWithContract,
    open: tapThrough(openTab, 'budgets.tab.newChangeOrder'),
  },
  { name: 'budgets-client-sent', account: 'client', open: openClientTab },
  {
    name: 'budgets-client-reject',
    account: 'client',
    open: tapThrough(openClientTab, 'budgets.answer.reject'),
  },
  {
    name: 'budgets-client-approved',
    account: 'client',
    open: phone => phone.openClientProject('Ruzafa flat', 'budget'),
  },
  {
    name: 'budgets-client-empty',
    account: async () => (await createSharedProject()).client,
    open: phone => phone.openClientProject('Ruzafa flat', 'budget'),
  },
];
