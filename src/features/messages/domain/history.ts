/** The phone's copy of a thread. The server numbers a project's messages 1, 2, 3 in commit order. */
import type { StoredMessage } from '../api';

/** Returns each message once, newest first. */
export function mergeMessages(...lists: StoredMessage[][]): StoredMessage[] {
  const byId = new Map(lists.flat().map(message => [message.id, message]));
  return [...byId.values()].sort((a, b) => b.sequence - a.sequence);
}

/** The last sequence before the first gap: everything later may have been missed. */
export function findLastContiguousSequence(
  messages: StoredMessage[],
): number | undefined {
  const sequences = mergeMessages(messages)
    .map(message => message.sequence)
    .reverse();
  return sequences.find(
    (sequence, index) => sequences[index + 1] !== sequence + 1,
  );
}
