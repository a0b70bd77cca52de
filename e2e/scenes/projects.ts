import { Account } from '../support/Account';
import { createSharedProject, registerContractor } from '../support/factories';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const openProjects = (phone: Phone) =>
  phone.openTab(phone.t('common.tabs.projects'));
const openClients = (phone: Phone) =>
  phone.openTab(phone.t('common.tabs.clients'));

async function openProjectForm(phone: Phone) {
  await openProjects(phone);
  await phone.tapButton(phone.t('projects.new'));
}

async function openProjectActions(phone: Phone) {
  await phone.openProject('Ruzafa flat');
  await phone.tapButton(phone.t('common.moreActions'));
}

export const projectsScenes: Scene[] = [
  { name: 'projects-list', account: 'contractor', open: openProjects },
  { name: 'projects-empty', account: registerContractor, open: openProjects },
  {
    name: 'projects-no-results',
    account: 'contractor',
    async open(phone) {
      await openProjects(phone);
      await phone.page.getByRole('searchbox').fill('Atlantis');
    },
  },
  {
    name: 'projects-form-errors',
    account: 'contractor',
    async open(phone) {
      await openProjectForm(phone);
      await phone.tapButton(phone.t('projects.form.create'));
    },
  },
  {
    name: 'projects-client-picker',
    account: 'contractor',
    async open(phone) {
      await openProjectForm(phone);
      await phone.tapText(phone.t('common.choose'));
    },
  },
  { name: 'projects-actions', account: 'contractor', open: openProjectActions },
  {
    name: 'projects-cancel-question',
    account: 'contractor',
    async open(phone) {
      await openProjectActions(phone);
      await phone.tapText(phone.t('projects.actions.cancel.label'));
    },
  },
  {
    name: 'projects-invite',
    account: async () => (await createSharedProject()).contractor,
    async open(phone) {
      await openProjectActions(phone);
      await phone.tapText(phone.t('projects.invite.title'));
      await phone.tapButton(phone.t('projects.invite.create'));
      await phone.page.getByTestId('invite-code').waitFor();
    },
  },
  { name: 'clients-list', account: 'contractor', open: openClients },
  { name: 'clients-empty', account: registerContractor, open: openClients },
  {
    name: 'clients-form',
    account: 'contractor',
    async open(phone) {
      await openClients(phone);
      await phone.tapButton(phone.t('clients.new'));
    },
  },
  {
    name: 'clients-detail',
    account: 'contractor',
    async open(phone) {
      await openClients(phone);
      await phone.tapText('Elena Soler');
    },
  },
  { name: 'portal-home', account: 'client', open: async () => {} },
  {
    name: 'portal-empty',
    account: () => Account.register({ role: 'client', name: 'Elena Soler' }),
    open: async () => {},
  },
  {
    name: 'more',
    account: 'contractor',
    open: phone => phone.openTab(phone.t('common.tabs.more')),
  },
];
