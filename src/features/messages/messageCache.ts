import type { QueryClient } from '@tanstack/react-query';
import { invalidateTopics, queryKeys } from '@/shared/infrastructure/query';
import {
  fetchMessagePage,
  fetchMessagesAfter,
  type StoredMessage,
} from './api';
import { findLastContiguousSequence, mergeMessages } from './domain/history';

function getCachedMessages(queryClient: QueryClient, projectId: string) {
  return queryClient.getQueryData<StoredMessage[]>(
    queryKeys.messages.list(projectId),
  );
}

function cacheMessages(
  queryClient: QueryClient,
  projectId: string,
  messages: StoredMessage[],
) {
  return queryClient.setQueryData<StoredMessage[]>(
    queryKeys.messages.list(projectId),
    cached => cached && mergeMessages(cached, messages),
  );
}

/** Returns the cached messages with those that the phone missed, or else the newest page. */
export async function fetchThread(queryClient: QueryClient, projectId: string) {
  const cached = getCachedMessages(queryClient, projectId) ?? [];
  const after = findLastContiguousSequence(cached);
  const { items, senderIds } = await (after === undefined
    ? fetchMessagePage(projectId, {})
    : fetchMessagesAfter(projectId, after));

  const erasedIds = cached
    .filter(message => !senderIds.includes(message.senderId))
    .map(message => message.id);
  // Read again, since events and older pages may have arrived during the request.
  const current = getCachedMessages(queryClient, projectId) ?? [];
  return mergeMessages(current, items).filter(
    message => !erasedIds.includes(message.id),
  );
}

/** Resolves to whether still older messages exist. */
export async function loadMessagesBefore(
  queryClient: QueryClient,
  projectId: string,
  before: number,
): Promise<boolean> {
  const page = await fetchMessagePage(projectId, { before });
  cacheMessages(queryClient, projectId, page.items);
  return page.nextCursor !== null;
}

/** Adds a message that an event delivered, and refetches if it does not follow the cached ones. */
export function receiveMessage(
  queryClient: QueryClient,
  message: StoredMessage,
) {
  const cached = cacheMessages(queryClient, message.projectId, [message]) ?? [];
  const isComplete =
    (findLastContiguousSequence(cached) ?? 0) >= message.sequence;
  return invalidateTopics(queryClient, [
    isComplete ? 'unreadMessages' : 'messages',
  ]);
}
