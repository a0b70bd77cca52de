import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isRefusal } from '@/shared/infrastructure/api';
import type { QueryState } from '@/shared/infrastructure/query';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { RowsSkeleton, SkeletonGroup } from './Skeleton';

type Props<Data> = {
  query: QueryState<Data>;
  /** The shape of the real layout. */
  skeleton?: ReactNode;
  /** Set inside a sheet or a `ScrollContent`, which already scroll and pad. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: Pick<Props<unknown>, 'query' | 'skeleton'>) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('common.notCached.title')}
        message={t('common.notCached.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="destructive"
        title={t('common.errors.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          isLoading: query.fetchStatus === 'fetching',
          onPress: query.refetch,
        }}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** Renders the data, or else the loading, offline or error state. A refusal hides cached data. */
export function QueryView<Data>({
  query,
  skeleton,
  isInline,
  children,
}: Props<Data>) {
  if (query.data !== undefined && !isRefusal(query.error)) {
    return children(query.data);
  }
  const fallback = <QueryFallback query={query} skeleton={skeleton} />;
  return isInline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
}
