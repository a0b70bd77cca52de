import type { Notification } from '../subjects';

export const COUNT_ROUTE = 'GET /notifications/unread-count';

export function buildNotification(
  fields: Partial<Notification> = {},
): Notification {
  return {
    id: 'notification',
    projectId: 'project',
    category: 'budget',
    subjectId: 'subject',
    title: 'Budget v2 approved',
    body: 'Elena approved it.',
    createdAt: '2026-03-10T10:00:00Z',
    readAt: null,
    ...fields,
  };
}
