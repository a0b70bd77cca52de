import type { EntryKind } from '@/features/moneyEntries';
import { api, type Schemas } from '@/shared/infrastructure/api';
import type { Period } from './domain/periods';

export type Dashboard = Schemas['DashboardResponse'];

export function fetchDashboard(period: Period) {
  return api.get('/dashboard', { query: period });
}

export function fetchProjectRanking(period: Period) {
  return api.get('/dashboard/project-ranking', { query: period });
}

export function fetchPeriodEntries(
  period: Period,
  kind: EntryKind | null,
  cursor: string | null,
) {
  return api.get('/money-entries', { query: { ...period, kind, cursor } });
}

export function requestExport(period: Period) {
  return api.post('/money-exports', { body: period });
}

export function fetchExport(exportId: string) {
  return api.get('/money-exports/{export_id}', {
    path: { export_id: exportId },
  });
}
