import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '@/shared/infrastructure/query';
import { EmptyState, QueryView } from '@/shared/ui';

/** Stands in for a period's rows while they load, fail or do not exist. */
export function PeriodListPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}) {
  const { t } = useTranslation();
  return (
    <QueryView query={query} isInline>
      {() => (
        <EmptyState
          icon={CalendarSearch}
          tone="neutral"
          title={t('dashboard.period.empty')}
          message={t('dashboard.period.emptyHint')}
        />
      )}
    </QueryView>
  );
}
