import type { Schemas } from '@/shared/infrastructure/api';
import type { StackRoute } from '@/shared/navigation';

export type Notification = Schemas['NotificationResponse'];
export type Category = Notification['category'];

/** What a tap needs. A phone notification carries only strings, so no subject is `''`. */
export type NotificationLink = {
  id: string;
  projectId: string;
  category: Category;
  subjectId: string;
};

const PROJECT_TABS = {
  budget: 'budget',
  payment: 'contract',
  report: 'reports',
  message: 'messages',
  project: 'budget',
} as const;

export function toLink(notification: Notification): NotificationLink {
  const { id, projectId, category, subjectId } = notification;
  return { id, projectId, category, subjectId: subjectId ?? '' };
}

export function getSubjectRoute(link: NotificationLink): StackRoute {
  const { projectId, category, subjectId } = link;
  if (category === 'budget' && subjectId) {
    return { name: 'Budget', params: { projectId, budgetId: subjectId } };
  }
  if (category === 'payment' && subjectId) {
    return { name: 'Milestone', params: { projectId, milestoneId: subjectId } };
  }
  const tab = PROJECT_TABS[category];
  return { name: 'ProjectDetail', params: { projectId, tab } };
}
