import { getSubjectRoute, toLink } from '../subjects';
import { buildNotification } from './factories';

test.each([
  ['budget', 'id', 'Budget', { budgetId: 'id' }],
  ['payment', 'id', 'Milestone', { milestoneId: 'id' }],
  ['payment', null, 'ProjectDetail', { tab: 'contract' }],
  ['report', 'id', 'ProjectDetail', { tab: 'reports' }],
  ['message', null, 'ProjectDetail', { tab: 'messages' }],
  ['project', null, 'ProjectDetail', { tab: 'budget' }],
] as const)(
  '%s with subject %s opens %s',
  (category, subjectId, name, params) => {
    const link = toLink(buildNotification({ category, subjectId }));

    expect(getSubjectRoute(link)).toEqual({
      name,
      params: { projectId: 'project', ...params },
    });
  },
);
