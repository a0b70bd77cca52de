import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createMemoryStore,
  fakeSocket,
  renderScreen,
  type StubRequest,
  type StubRoutes,
} from '@/testing';
import type { StoredMessage } from '../api';
import { MessageEffects } from '../components/MessageEffects';
import { MessagesTab } from '../components/MessagesTab';
import { buildMessage, buildPage, buildParticipant, OWN_ID } from './factories';

const LIST_ROUTE = 'GET /projects/project/messages';
const PARTICIPANTS_ROUTE = 'GET /projects/project/participants';
const READ_ROUTE = 'PUT /projects/project/read-mark';
const REFUSAL = { status: 404, body: { message: 'No longer available.' } };

type Options = Parameters<typeof renderScreen>[1];
type Bounds = { after?: number; before?: number };

/** The server's messages. */
let storedMessages: StoredMessage[];

function listMessages({ query }: StubRequest) {
  const { after = 0, before = Infinity } = query as Bounds;
  return buildPage(
    storedMessages.filter(
      item => item.sequence > after && item.sequence < before,
    ),
  );
}

async function storeMessage(_event: string, body: Partial<StoredMessage>) {
  const fields = { ...body, senderId: OWN_ID };
  storedMessages.push(buildMessage(storedMessages.length + 1, fields));
  return { status: 200, body: storedMessages.at(-1) };
}

async function renderThread(routes: StubRoutes = {}, options: Options = {}) {
  const participants = [buildParticipant(OWN_ID), buildParticipant('elena')];
  const result = await renderScreen(
    <>
      <MessageEffects />
      <MessagesTab projectId="project" />
    </>,
    {
      ...options,
      routes: {
        [LIST_ROUTE]: listMessages,
        [PARTICIPANTS_ROUTE]: { items: participants },
        [READ_ROUTE]: () => undefined,
        ...routes,
      },
    },
  );
  const listRequests = (route: string) =>
    result.requests.filter(request => request.route === route);
  return { ...result, listRequests };
}

function listShownTexts() {
  const texts = screen.queryAllByTestId('message-text');
  return texts.map(text => text.props.children).reverse();
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

const receiveEvent = (event: string, payload?: unknown) =>
  act(async () => fakeSocket.receiveEvent(event, payload));

// FlatList renders in timed batches, which only fake timers keep inside `act`.
jest.useFakeTimers();

beforeEach(() => {
  storedMessages = [buildMessage(1)];
  fakeSocket.emitWithAck.mockReset().mockImplementation(storeMessage);
  focusManager.setFocused(true);
});

test('a message is sent through the socket, trimmed', async () => {
  await renderThread();

  sendText('  Friday suits me ');

  await screen.findByLabelText(/^You: Friday suits me, .*, Sent$/);
  expect(fakeSocket.emitWithAck.mock.calls).toEqual([
    [
      'message:send',
      { id: expect.any(String), projectId: 'project', text: 'Friday suits me' },
    ],
  ]);
});

test.each([
  ['blank', '  \n'],
  ['overlong', 'x'.repeat(4001)],
])('%s text cannot be sent', async (_name, text) => {
  await renderThread();
  await screen.findByText('Text 1');

  fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('messages written offline are pending, and then sent in order', async () => {
  const { setIsOnline } = await renderThread({}, { isOnline: false });
  sendText('One');
  sendText('Two');
  await screen.findByLabelText('You: Two, Pending');

  await setIsOnline(true);

  await screen.findByLabelText(/^You: Two, .*, Sent$/);
  await waitFor(() =>
    expect(listShownTexts()).toEqual(['Text 1', 'One', 'Two']),
  );
});

test('text that the phone cannot store stays in the field', async () => {
  const keyValueStore = createMemoryStore();
  await renderThread({}, { services: { keyValueStore } });
  await screen.findByText('Text 1');
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Full'));

  sendText('Keep me');

  await screen.findByText(/could not be saved on your phone/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Keep me');
});

test('a refused message shows the reason and can be retried', async () => {
  fakeSocket.emitWithAck.mockResolvedValueOnce(REFUSAL);
  await renderThread();
  sendText('Hello');
  await screen.findByText('No longer available.');

  fireEvent.press(screen.getByText('Try again'));

  expect(
    await screen.findByLabelText(/^You: Hello, .*, Sent$/),
  ).toBeOnTheScreen();
});

test('a refused message is discarded after a question', async () => {
  fakeSocket.emitWithAck.mockResolvedValueOnce(REFUSAL);
  await renderThread();
  sendText('Hello');
  fireEvent.press(await screen.findByText('Discard'));
  await screen.findByText('Discard this message?');

  fireEvent.press(screen.getAllByText('Discard')[1]!);

  await waitFor(() => expect(listShownTexts()).toEqual(['Text 1']));
});

test('the next message appears once, without a request', async () => {
  const { listRequests } = await renderThread();
  await screen.findByText('Text 1');

  await receiveEvent('message:new', buildMessage(2));
  await receiveEvent('message:new', buildMessage(2));

  await waitFor(() => expect(listShownTexts()).toEqual(['Text 1', 'Text 2']));
  expect(listRequests(LIST_ROUTE)).toHaveLength(1);
});

test('a gap in the sequence fetches the missed message', async () => {
  await renderThread();
  await screen.findByText('Text 1');
  storedMessages.push(buildMessage(2), buildMessage(3));

  await receiveEvent('message:new', buildMessage(3));

  await screen.findByText('Text 2');
  expect(listShownTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test('a reconnection fetches the messages since the last one seen', async () => {
  const { listRequests } = await renderThread();
  await screen.findByText('Text 1');
  storedMessages.push(buildMessage(2));

  await receiveEvent('connect');

  await screen.findByText('Text 2');
  expect(listRequests(LIST_ROUTE).at(-1)?.query).toMatchObject({ after: 1 });
});

test("an erased account's messages leave the phone", async () => {
  storedMessages.push(buildMessage(2, { senderId: 'erased' }));
  await renderThread();
  await screen.findByText('Text 2');
  storedMessages.pop();

  await receiveEvent('connect');

  await waitFor(() => expect(listShownTexts()).toEqual(['Text 1']));
});

test('older messages load above the first page', async () => {
  await renderThread({
    [LIST_ROUTE]: ({ query }) =>
      (query as Bounds).before === 2
        ? buildPage([buildMessage(1)])
        : buildPage([buildMessage(2)], 'cursor'),
  });

  fireEvent.press(await screen.findByText('Show earlier messages'));

  await waitFor(() => expect(listShownTexts()).toEqual(['Text 1', 'Text 2']));
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test('a message is marked as read only while the app is in front', async () => {
  const { listRequests } = await renderThread();
  const listMarks = () =>
    listRequests(READ_ROUTE).map(({ body }) => body.sequence);
  await waitFor(() => expect(listMarks()).toEqual([1]));

  await act(async () => focusManager.setFocused(false));
  await receiveEvent('message:new', buildMessage(2));
  await screen.findByText('Text 2');
  expect(listMarks()).toEqual([1]);

  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(listMarks()).toEqual([1, 2]));
});

test('a project without a member offers an invite', async () => {
  await renderThread({
    [PARTICIPANTS_ROUTE]: { items: [buildParticipant(OWN_ID)] },
  });

  expect(await screen.findByText(/^Invite your client/)).toBeOnTheScreen();
});
