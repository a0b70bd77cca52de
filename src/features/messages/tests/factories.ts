import type { Participant, StoredMessage } from '../api';

export const OWN_ID = 'contractor-user';

/** From the client, unless `fields` names another sender. */
export function buildMessage(
  sequence: number,
  fields: Partial<StoredMessage> = {},
): StoredMessage {
  return {
    id: `message-${sequence}`,
    projectId: 'project',
    sequence,
    senderId: 'elena',
    senderName: 'Elena Soler',
    text: `Text ${sequence}`,
    sentAt: '2026-03-10T10:00:00',
    ...fields,
  };
}

export function buildParticipant(
  userId: string,
  lastReadSequence = 0,
): Participant {
  return { userId, name: userId, lastReadSequence };
}

export function buildPage(items: StoredMessage[], nextCursor?: string) {
  const senderIds = ['elena', OWN_ID];
  return { items, nextCursor: nextCursor ?? null, senderIds };
}
