import type { Schemas } from './support/Account';
import { createSentBudget } from './support/budgets';
import { createSharedProject } from './support/factories';
import {
  createMessages,
  getMessageTexts,
  sendMessage,
} from './support/messages';
import type { Phone } from './support/Phone';
import { RestartableServer } from './support/RestartableServer';
import { expect, test as appTest } from './support/test';

const RECONNECT_TIMEOUT_MS = 90_000;

const test = appTest.extend<{ server: RestartableServer }>({
  async server({ openApp: _openApp }, use) {
    const server = await RestartableServer.create();
    await use(server);
    await server.kill();
  },
});

const getBubble = (phone: Phone, name: RegExp) =>
  phone.page.getByRole('article', { name });
const getBanner = (phone: Phone) =>
  phone.page.getByTestId('notification-banner');

/** Opens the thread on both phones, and exchanges a first message. */
async function openThreads(contractorPhone: Phone, clientPhone: Phone) {
  await contractorPhone.openProject('Ruzafa flat', 'messages');
  await clientPhone.openClientProject('Ruzafa flat', 'messages');
  await sendMessage(contractorPhone, 'Hello');
  await expect(getMessageTexts(clientPhone)).toHaveText(['Hello']);
}

test('a message and its read mark appear on the other phone without a refresh', async ({
  openApp,
}) => {
  const { contractor, client } = await createSharedProject();
  const contractorPhone = await openApp(contractor);
  const clientPhone = await openApp(client);
  await openThreads(contractorPhone, clientPhone);

  await sendMessage(clientPhone, 'Grey grout, please');

  await expect(getMessageTexts(contractorPhone)).toHaveText([
    'Grey grout, please',
    'Hello',
  ]);
  await expect(getBubble(clientPhone, /Grey grout.*Read$/)).toBeVisible();
  await expect(getBanner(contractorPhone)).toHaveCount(0);
});

test('a server crash loses, repeats and reorders no message', async ({
  openApp,
  server,
}) => {
  test.slow();
  const { contractor, client, project } = await createSharedProject();
  await server.start();
  const contractorPhone = await openApp(contractor);
  const clientPhone = await openApp(client);
  const phones = [contractorPhone, clientPhone];
  await Promise.all(phones.map(({ page }) => page.goto(server.previewUrl)));
  await openThreads(contractorPhone, clientPhone);

  await sendMessage(contractorPhone, 'Contractor 1');
  await server.kill();
  await sendMessage(contractorPhone, 'Contractor 2');
  await sendMessage(clientPhone, 'Client 1');
  await sendMessage(contractorPhone, 'Contractor 3');
  await sendMessage(clientPhone, 'Client 2');
  await expect(getBubble(clientPhone, /Pending$/)).toHaveCount(2);
  await createMessages(client, project.id, ['From another phone']);
  await server.start();

  for (const phone of phones) {
    await expect(getBubble(phone, /Pending$/)).toHaveCount(0, {
      timeout: RECONNECT_TIMEOUT_MS,
    });
  }
  const { items } = await contractor.get<Schemas['MessageListResponse']>(
    `/projects/${project.id}/messages`,
  );
  const texts = items.map(message => message.text);
  const listTexts = (prefix: string) =>
    texts.filter(text => text.startsWith(prefix)).reverse();
  expect(texts).toHaveLength(7);
  expect(listTexts('Contractor')).toEqual([
    'Contractor 1',
    'Contractor 2',
    'Contractor 3',
  ]);
  expect(listTexts('Client')).toEqual(['Client 1', 'Client 2']);
  for (const phone of phones) {
    await expect(getMessageTexts(phone)).toHaveText(texts);
  }
});

test('a message can be written in a project that is still queued', async ({
  openApp,
}) => {
  const { contractor } = await createSharedProject();
  const phone = await openApp(contractor);
  await phone.openTab('Projects');
  await phone.tapButton(phone.t('projects.new'));
  await phone.tapText('Choose');
  await phone.tapText('Elena Soler');
  await phone.setAirplaneMode(true);
  await phone.fillField(phone.t('projects.form.name'), 'Basement');
  await phone.fillField(phone.t('projects.form.address'), 'C. Alta 7');
  await phone.tapButton(phone.t('projects.form.create'));
  await phone.openTab('Messages');
  await sendMessage(phone, 'Measured today');
  await expect(getBubble(phone, /Measured today, Pending$/)).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(getBubble(phone, /Measured today.*Sent$/)).toBeVisible();
});

test('scrolling back loads the start of a long thread', async ({ openApp }) => {
  const { contractor, client, project } = await createSharedProject();
  const texts = Array.from(
    { length: 60 },
    (_, index) => `Message ${index + 1}`,
  );
  await createMessages(contractor, project.id, texts);
  const phone = await openApp(client);
  await phone.openClientProject('Ruzafa flat', 'messages');
  await expect(phone.getText('Message 60')).toBeInViewport();

  await expect(async () => {
    await phone.page
      .getByTestId('message-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(phone.getText('Message 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await phone.tapButton('Go to the latest message');
  await expect(phone.getText('Message 60')).toBeInViewport();
});

test('a burst of messages is one row of Activity, which opens the thread', async ({
  openApp,
}) => {
  const { contractor, client, project } = await createSharedProject();
  const phone = await openApp(client);
  await phone.openTab('Activity');

  await createMessages(contractor, project.id, ['One', 'Two', 'Three']);

  const row = phone.getButton(/^Unread, 3 new messages in Ruzafa flat/);
  await expect(row).toBeVisible();
  await expect(phone.getText('1 unread')).toBeVisible();
  await row.click();
  await expect(getMessageTexts(phone)).toHaveText(['Three', 'Two', 'One']);
});

test('a tap on the banner of a sent budget opens that budget', async ({
  openApp,
}) => {
  const { contractor, client, project } = await createSharedProject();
  const phone = await openApp(client);
  await phone.openClientProject('Ruzafa flat', 'messages');
  await sendMessage(phone, 'Any news?');
  await expect(getBubble(phone, /Sent$/)).toBeVisible();

  await createSentBudget(contractor, project.id);
  await getBanner(phone).filter({ hasText: 'Budget v1 is ready' }).click();

  await expect(phone.getText('Tiling')).toBeVisible();
});
