import { api, fetchAllPages, type Schemas } from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type StoredMessage = Schemas['MessageResponse'];
export type Participant = Schemas['ParticipantResponse'];

/** `sequence` is null while the message is in the write queue. */
export type Message = Omit<StoredMessage, 'sequence'> & {
  sequence: number | null;
};

type MessageQuery = Partial<Schemas['MessageQuery']>;

export function fetchMessagePage(projectId: string, query: MessageQuery) {
  const path = { project_id: projectId };
  return api.get('/projects/{project_id}/messages', { path, query });
}

export async function fetchMessagesAfter(projectId: string, after: number) {
  let senderIds: string[] = [];
  const items = await fetchAllPages(async query => {
    const page = await fetchMessagePage(projectId, { ...query, after });
    senderIds = page.senderIds;
    return page;
  });
  return { items, senderIds };
}

export async function fetchParticipants(projectId: string) {
  const path = { project_id: projectId };
  return (await api.get('/projects/{project_id}/participants', { path })).items;
}

export function saveReadMark(projectId: string, sequence: number) {
  return api.put('/projects/{project_id}/read-mark', {
    path: { project_id: projectId },
    body: { sequence },
  });
}

export const messageResource: QueuedResource<
  Message,
  Pick<Message, 'projectId' | 'text'>
> = {
  topic: 'messages',
  toBody: ({ projectId, text }) => ({ projectId, text }),
  getTarget: () => ({ event: 'message:send' }),
  getLabel: message => message.text,
};
