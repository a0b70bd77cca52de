import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryKind, EntryRow } from '@/features/moneyEntries';
import { List } from '@/shared/ui';
import { LoadMoreButton } from '@/shared/ui/LoadMoreButton';
import type { Period } from '../domain/periods';
import { usePeriodEntries } from '../hooks/useDashboardQueries';
import { PeriodListPlaceholder } from './PeriodListPlaceholder';

type Props = {
  period: Period;
  /** Null lists both kinds. */
  kind: EntryKind | null;
  header: ReactNode;
  refetchHeader: () => Promise<unknown>;
};

export function PeriodEntryList({
  period,
  kind,
  header,
  refetchHeader,
}: Props) {
  const { t } = useTranslation();
  const query = usePeriodEntries(period, kind);
  return (
    <List
      variant="rows"
      items={query.data ?? []}
      renderItem={entry => <EntryRow entry={entry} project={entry.project} />}
      onRefresh={() => Promise.all([query.refetch(), refetchHeader()])}
      onEndReached={query.loadNextPage}
      header={header}
      empty={<PeriodListPlaceholder query={query} />}
      footer={
        <LoadMoreButton list={query} label={t('dashboard.period.loadMore')} />
      }
    />
  );
}
