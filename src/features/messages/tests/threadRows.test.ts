import type { Message } from '../api';
import { buildThreadRows } from '../domain/threadRows';
import { buildMessage, buildParticipant, OWN_ID } from './factories';

const buildOwnMessage = (sequence: number) =>
  buildMessage(sequence, { senderId: OWN_ID });

/** Oldest first, as the screen shows them. */
function listRows(
  messages: Message[],
  participants = [buildParticipant('elena')],
) {
  return buildThreadRows(messages, participants, OWN_ID).reverse();
}

test('queued messages follow the stored ones, in the order of writing', () => {
  const queued = ['second', 'first'].map(id => ({
    ...buildOwnMessage(0),
    id,
    sequence: null,
  }));

  const rows = listRows([buildMessage(2), ...queued, buildMessage(1)]);

  expect(rows.map(row => row.message.id)).toEqual([
    'message-1',
    'message-2',
    'first',
    'second',
  ]);
});

test('a day starts at local midnight', () => {
  const rows = listRows([
    buildMessage(1, { sentAt: '2026-03-10T23:58:00' }),
    buildMessage(2, { sentAt: '2026-03-10T23:59:00' }),
    buildMessage(3, { sentAt: '2026-03-11T00:00:00' }),
  ]);

  expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('a pause or another sender starts a group', () => {
  const sentAt = '2026-03-10T10:30:00';
  const rows = listRows([
    buildMessage(1),
    buildMessage(2),
    buildMessage(3, { sentAt }),
    buildMessage(4, { sentAt, senderId: OWN_ID }),
  ]);

  expect(rows.map(row => row.isFirstOfGroup)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test('a thread of two names no sender', () => {
  expect(listRows([buildMessage(1)])[0]?.shouldShowSender).toBe(false);
});

test('a thread with a couple names the sender of each received group', () => {
  const rows = listRows(
    [buildMessage(1), buildMessage(2), buildOwnMessage(3)],
    [buildParticipant('elena'), buildParticipant('pau')],
  );

  expect(rows.map(row => row.shouldShowSender)).toEqual([true, false, false]);
});

test("an own message is read up to another person's mark", () => {
  const rows = listRows(
    [buildOwnMessage(1), buildOwnMessage(2)],
    [buildParticipant('elena', 1), buildParticipant(OWN_ID, 2)],
  );

  expect(rows.map(row => row.isRead)).toEqual([true, false]);
});

test('each of a couple is named under the last message that they read', () => {
  const rows = listRows([1, 2, 3].map(buildOwnMessage), [
    buildParticipant('elena', 3),
    buildParticipant('pau', 1),
  ]);

  expect(rows.map(row => row.readerNames)).toEqual([['pau'], [], ['elena']]);
});
