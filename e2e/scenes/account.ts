import { type Account, PASSWORD } from '../support/Account';
import { createRequestedMilestone } from '../support/contracts';
import { createRetainedContract } from '../support/deletion';
import { registerContractor } from '../support/factories';
import { openMoreLink } from '../support/more';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

let retainedContractReader: Promise<Account> | undefined;

const createContractClient = async () =>
  (await createRequestedMilestone()).client;
const openSettingsTab = (phone: Phone) =>
  phone.openTab(phone.t('common.tabs.settings'));

/** The demo contractor's Settings, after a tap on the text of `key`. */
function createSettingsScene(name: string, key: string): Scene {
  return {
    name: `account-${name}`,
    account: 'contractor',
    async open(phone) {
      await openMoreLink(phone, 'settings');
      await phone.tapText(phone.t(key));
    },
  };
}

/** The list of retained contracts, after a tap on each of `texts`. The scenes share one erasure. */
function createRetainedScene(name: string, texts: (string | RegExp)[]): Scene {
  return {
    name: `account-${name}`,
    account: () => (retainedContractReader ??= createRetainedContract()),
    async open(phone) {
      await openSettingsTab(phone);
      for (const text of [phone.t('account.retained.title'), ...texts]) {
        await phone.tapText(text);
      }
    },
  };
}

async function submitDeletion(phone: Phone) {
  await openSettingsTab(phone);
  await phone.tapText(phone.t('account.deletion.title'));
  await phone.fillField(phone.t('account.password.current'), PASSWORD);
  await phone.tapButton(phone.t('account.deletion.title'));
}

export const accountScenes: Scene[] = [
  {
    name: 'account-settings',
    account: 'contractor',
    open: phone => openMoreLink(phone, 'settings'),
  },
  {
    name: 'account-settings-unconfirmed-client',
    account: createContractClient,
    open: openSettingsTab,
  },
  {
    name: 'account-settings-operator',
    account: 'operator',
    open: openSettingsTab,
  },
  createSettingsScene('profile', 'account.roles.contractor'),
  createSettingsScene('email', 'account.email.title'),
  createSettingsScene('password', 'account.password.change'),
  createSettingsScene('theme', 'account.preferences.theme'),
  createSettingsScene('sign-out', 'account.signOut.action'),
  {
    name: 'account-email-confirmation',
    account: registerContractor,
    async open(phone) {
      await openMoreLink(phone, 'settings');
      await phone.tapText(phone.t('account.confirmation.notice'));
    },
  },
  createSettingsScene('deletion', 'account.deletion.title'),
  {
    name: 'account-deletion-question',
    account: createContractClient,
    open: submitDeletion,
  },
  {
    name: 'account-deletion-receipt',
    account: createContractClient,
    async open(phone) {
      await submitDeletion(phone);
      await phone.tapButton(phone.t('account.deletion.confirm'));
      await phone.getText(phone.t('account.receipt.title')).waitFor();
    },
  },
  createRetainedScene('retained-list', []),
  createRetainedScene('retained-contract', ['Ruzafa flat']),
  createRetainedScene('retained-milestone', ['Ruzafa flat', 'On signing']),
  createRetainedScene('retained-budget', ['Ruzafa flat', / v1$/]),
];
