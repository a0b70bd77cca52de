import { useQueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useSocketEvent } from '@/shared/infrastructure/realtime';
import type { StoredMessage } from '../api';
import { getParticipantsQuery } from '../hooks/useParticipants';
import { receiveMessage } from '../messageCache';

/** Applies the socket's message events to the cache, whichever screen is open. */
export function MessageEffects() {
  const queryClient = useQueryClient();

  useSocketEvent<StoredMessage>(
    'message:new',
    message => void receiveMessage(queryClient, message),
  );
  useSocketEvent<{ projectId: string }>('message:read', ({ projectId }) => {
    void queryClient.invalidateQueries(getParticipantsQuery(projectId));
    void invalidateTopics(queryClient, ['unreadMessages']);
  });
  return null;
}
