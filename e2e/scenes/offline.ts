import { createProject, registerContractor } from '../support/factories';
import { addEntry } from '../support/money';
import { goOffline, refuseRequests } from '../support/offline';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const openTab = (key: string) => (phone: Phone) =>
  phone.openTab(phone.t(`common.tabs.${key}`));
const openProjectTab = (tab: string) => (phone: Phone) =>
  phone.openProject('Mestalla kitchen', tab);

/** The screens that load data, each with the requests that supply it. */
const DATA_SCREENS: (Pick<Scene, 'name' | 'account' | 'open'> & {
  urls: RegExp;
})[] = [
  {
    name: 'dashboard',
    account: 'contractor',
    urls: /v1\/dashboard/,
    open: async () => {},
  },
  {
    name: 'projects',
    account: 'contractor',
    urls: /v1\/projects\?/,
    open: openTab('projects'),
  },
  {
    name: 'catalogue',
    account: 'contractor',
    urls: /v1\/product/,
    open: openTab('catalogue'),
  },
  {
    name: 'clients',
    account: 'contractor',
    urls: /v1\/clients/,
    open: openTab('clients'),
  },
  {
    name: 'budgets',
    account: 'contractor',
    urls: /\/budgets/,
    open: openProjectTab('budget'),
  },
  {
    name: 'reports',
    account: 'contractor',
    urls: /\/reports/,
    open: openProjectTab('reports'),
  },
  {
    name: 'money',
    account: 'contractor',
    urls: /\/money-entries/,
    open: openProjectTab('money'),
  },
  {
    name: 'contract',
    account: 'contractor',
    urls: /\/contract/,
    open: openProjectTab('contract'),
  },
  {
    name: 'portal',
    account: 'client',
    urls: /portal\/projects\?/,
    open: async () => {},
  },
  {
    name: 'suppliers',
    account: 'operator',
    urls: /\/suppliers/,
    open: openTab('suppliers'),
  },
];

async function restartWithoutCache(phone: Phone) {
  await phone.page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('app.cache/'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await phone.restart();
}

const dataStateScenes = DATA_SCREENS.flatMap(
  ({ name, account, urls, open }): Scene[] => [
    {
      name: `state-${name}-loading`,
      account,
      isLoading: true,
      async open(phone) {
        await phone.page.route(urls, () => {});
        await restartWithoutCache(phone);
        await open(phone);
        await phone.page.getByTestId('skeleton').last().waitFor();
      },
    },
    {
      name: `state-${name}-error`,
      account,
      async open(phone) {
        await phone.page.route(urls, route => route.abort());
        await restartWithoutCache(phone);
        await open(phone);
        await phone.getText(phone.t('common.errors.loadFailed')).waitFor();
      },
    },
  ],
);

async function createContractorWithProject() {
  const contractor = await registerContractor();
  await createProject(contractor);
  return contractor;
}

export const offlineScenes: Scene[] = [
  ...dataStateScenes,
  { name: 'offline-dashboard', account: 'contractor', open: goOffline },
  {
    name: 'offline-not-cached',
    account: 'contractor',
    async open(phone) {
      await goOffline(phone);
      await openProjectTab('reports')(phone);
    },
  },
  {
    name: 'offline-nothing-pending',
    account: 'client',
    async open(phone) {
      await goOffline(phone);
      await phone.tapText(phone.t('offline.banner.offline'));
    },
  },
  {
    name: 'offline-pending-writes',
    account: createContractorWithProject,
    async open(phone) {
      await phone.openProject('Ruzafa flat', 'money');
      await refuseRequests(
        phone,
        '**/money-entries',
        phone.t('common.errors.notFound'),
      );
      await addEntry(phone, 'income', '1200');
      const banner = phone.getText(
        phone.t('offline.banner.failed', { count: 1 }),
      );
      await banner.waitFor();
      await phone.setAirplaneMode(true);
      await addEntry(phone, 'expense', '186.34');
      await phone.getText(phone.t('common.sync.pending')).waitFor();
      await banner.click();
    },
  },
];
