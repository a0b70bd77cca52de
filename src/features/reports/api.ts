import type { QueryClient } from '@tanstack/react-query';
import { i18n } from '@/shared/i18n';
import { formatPercent } from '@/shared/i18n/format';
import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type Report = Schemas['ReportResponse'];

export function fetchReports(projectId: string): Promise<Report[]> {
  const path = { project_id: projectId };
  return fetchAllPages(query =>
    api.get('/projects/{project_id}/reports', { path, query }),
  );
}

export function prefetchReports(queryClient: QueryClient, projectId: string) {
  return queryClient.prefetchQuery({
    queryKey: queryKeys.reports.list(projectId),
    queryFn: () => fetchReports(projectId),
  });
}

export function describeProgress({ percentComplete }: Report): string {
  return i18n.t('reports.progress', {
    percent: formatPercent(percentComplete),
  });
}

export const reportResource: QueuedResource<
  Report,
  Schemas['NewReportRequest']
> = {
  topic: 'reports',
  toBody: ({ text, percentComplete, media, publishedAt }) => ({
    text,
    percentComplete,
    mediaIds: media.map(item => item.id),
    publishedAt,
  }),
  getTarget: (report, operation) => ({
    path: buildPath(
      operation === 'create'
        ? '/projects/{project_id}/reports'
        : '/projects/{project_id}/reports/{report_id}',
      { project_id: report.projectId, report_id: report.id },
    ),
  }),
  getLabel: report => report.text || describeProgress(report),
};
