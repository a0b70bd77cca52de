import type { EntryKind } from '@/features/moneyEntries';
import { i18n } from '@/shared/i18n';
import { api, ApiError, type Schemas } from '@/shared/infrastructure/api';
import type { Period } from './domain/periods';

export type Dashboard = Schemas['DashboardResponse'];

const EXPORT_POLL_INTERVAL_MS = 1000;
const MAX_EXPORT_POLL_COUNT = 300;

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

/** Starts an export and polls until its file is ready, the export fails or `signal` aborts. */
export async function buildExport(period: Period, signal: AbortSignal) {
  const { id } = await api.post('/money-exports', { body: period });
  const path = { export_id: id };
  for (let count = 0; count < MAX_EXPORT_POLL_COUNT; count++) {
    const { state, url, fileName } = await api.get(
      '/money-exports/{export_id}',
      { path },
    );
    if (url) {
      return { url, fileName };
    }
    if (state === 'failed' || signal.aborted) {
      break;
    }
    await new Promise<void>(resolve =>
      setTimeout(resolve, EXPORT_POLL_INTERVAL_MS),
    );
  }
  throw new ApiError(null, { message: i18n.t('dashboard.export.failed') });
}
