import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryKind, EntryRow } from '@/features/moneyEntries';
import { Button, List } from '@/shared/ui';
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

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <List
      variant="rows"
      items={query.data ?? []}
      renderItem={entry => <EntryRow entry={entry} project={entry.project} />}
      onRefresh={() => Promise.all([query.refetch(), refetchHeader()])}
      onEndReached={loadNextPage}
      header={header}
      empty={<PeriodListPlaceholder query={query} />}
      footer={
        query.hasNextPage && (
          <Button
            variant="link"
            label={t('dashboard.period.loadMore')}
            isLoading={query.isFetchingNextPage}
            needsConnection
            onPress={loadNextPage}
          />
        )
      }
    />
  );
}
