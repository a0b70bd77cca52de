import { Account } from '../support/Account';
import {
  createInviteCode,
  createProject,
  createSharedProject,
  registerContractor,
} from '../support/factories';
import { createMessages, sendMessage } from '../support/messages';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

const MESSAGES_URL = '**/projects/*/messages*';

const openThread = (phone: Phone) =>
  phone.openProject('Ruzafa flat', 'messages');
const openActivity = (phone: Phone) =>
  phone.openTab(phone.t('common.tabs.activity'));

async function openSettings(phone: Phone) {
  await openActivity(phone);
  await phone.tapButton(phone.t('notifications.settings.open'));
}

async function createCoupleThread() {
  const { contractor, client, project } = await createSharedProject();
  const inviteCode = await createInviteCode(contractor, project.id);
  const partner = await Account.register({
    role: 'client',
    name: 'Marc Puig',
    inviteCode,
  });
  await createMessages(contractor, project.id, [
    'The tiles are up. White or light grey grout?',
  ]);
  await createMessages(client, project.id, [
    'Light grey, please.',
    'It is easier to keep clean.',
  ]);
  await createMessages(partner, project.id, [
    'Agreed. This is the one: https://tiles.example/catalogue/grout/light-grey-epoxy-5kg',
  ]);
  await createMessages(contractor, project.id, ['Ordered.']);
  await client.put(`/projects/${project.id}/read-mark`, { sequence: 5 });
  await createMessages(contractor, project.id, ['It arrives on Tuesday.']);
  return contractor;
}

async function createUnsharedProject() {
  const contractor = await registerContractor();
  await createProject(contractor);
  return contractor;
}

const registerClient = async () => (await createSharedProject()).client;

/** Answers each `message:send` with a refusal, in place of the server. */
async function refuseMessages(phone: Phone) {
  const body = { message: phone.t('common.errors.notFound') };
  await phone.page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(packet => {
      const ackId = /^42(\d+)\["message:send"/.exec(String(packet))?.[1];
      if (ackId) {
        socket.send(`43${ackId}${JSON.stringify([{ status: 404, body }])}`);
      } else {
        server.send(packet);
      }
    });
  });
  await phone.restart();
}

export const messagesScenes: Scene[] = [
  {
    name: 'messages-thread',
    account: 'client',
    open: phone => phone.openClientProject('Ruzafa flat', 'messages'),
  },
  { name: 'messages-couple', account: createCoupleThread, open: openThread },
  { name: 'messages-empty', account: createUnsharedProject, open: openThread },
  {
    name: 'messages-loading',
    account: createUnsharedProject,
    isLoading: true,
    async open(phone) {
      await phone.page.route(MESSAGES_URL, () => {});
      await openThread(phone);
    },
  },
  {
    name: 'messages-pending',
    account: createCoupleThread,
    async open(phone) {
      await openThread(phone);
      await phone.waitForData();
      await phone.setAirplaneMode(true);
      await sendMessage(phone, 'I am in the basement, checking the drain.');
      await phone.fillField(
        phone.t('messages.field'),
        'It looks fine, so we can close the floor tomorrow morning.',
      );
    },
  },
  {
    name: 'messages-refused',
    account: createCoupleThread,
    async open(phone) {
      await refuseMessages(phone);
      await openThread(phone);
      await sendMessage(phone, 'See you on Friday.');
      await phone.getButton(phone.t('messages.discard.action')).waitFor();
    },
  },
  { name: 'notifications-activity', account: 'client', open: openActivity },
  {
    name: 'notifications-contractor',
    account: 'contractor',
    open: phone =>
      phone.tapButton(new RegExp(`^${phone.t('common.tabs.activity')}`)),
  },
  { name: 'notifications-empty', account: registerClient, open: openActivity },
  { name: 'notifications-settings', account: 'client', open: openSettings },
  {
    name: 'notifications-settings-unconfirmed',
    account: registerClient,
    open: openSettings,
  },
];
