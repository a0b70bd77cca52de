import { formatMoney } from '@/shared/i18n/format';
import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';
import { getEntryTitle } from './describeEntry';
import type { MoneyEntry } from './domain/entries';

export function fetchEntries(projectId: string): Promise<MoneyEntry[]> {
  const path = { project_id: projectId };
  return fetchAllPages(query =>
    api.get('/projects/{project_id}/money-entries', { path, query }),
  );
}

export function fetchCostPlan(projectId: string) {
  return api.get('/projects/{project_id}/cost-plan', {
    path: { project_id: projectId },
  });
}

export const entryResource: QueuedResource<
  MoneyEntry,
  Schemas['MoneyEntryRequest']
> = {
  topic: 'moneyEntries',
  toBody: ({ kind, date, amount, vatAmount, category, note, receipt }) => ({
    kind,
    date,
    amount,
    vatAmount,
    category,
    note,
    receiptId: receipt?.id ?? null,
  }),
  getTarget: ({ id, projectId }, operation) => ({
    path:
      operation === 'create'
        ? buildPath('/projects/{project_id}/money-entries', {
            project_id: projectId,
          })
        : buildPath('/money-entries/{entry_id}', { entry_id: id }),
  }),
  getLabel: entry => `${getEntryTitle(entry)} · ${formatMoney(entry.amount)}`,
};
