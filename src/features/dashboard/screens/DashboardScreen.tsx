import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityButton } from '@/features/notifications';
import { useTopicWrites } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import {
  QueryView,
  RowsSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
  TabHeader,
} from '@/shared/ui';
import type { Dashboard } from '../api';
import { BusinessMarginCard } from '../components/BusinessMarginCard';
import { FirstSteps } from '../components/FirstSteps';
import { MarginChart } from '../components/MarginChart';
import { PendingApprovals } from '../components/PendingApprovals';
import { PendingEntriesNotice } from '../components/PendingEntriesNotice';
import { PeriodButton } from '../components/PeriodButton';
import { QUICK_ACTIONS_HEIGHT, QuickActions } from '../components/QuickActions';
import { Receivables } from '../components/Receivables';
import { DEFAULT_PERIOD } from '../domain/periods';
import { useDashboard } from '../hooks/useDashboardQueries';

const skeleton = (
  <>
    <Skeleton className="h-40 !rounded-2xl" />
    <Skeleton className="h-44 !rounded-2xl" />
    <RowsSkeleton count={3} />
  </>
);

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const query = useDashboard(period);
  const hasQueuedProject = useTopicWrites('projects').length > 0;
  const isEmpty = query.data?.projectCount === 0 && !hasQueuedProject;
  const subtitle =
    query.data &&
    `${query.data.companyName} · ${t('dashboard.activeProjects', {
      count: query.data.activeProjectCount,
    })}`;

  function renderDashboard(dashboard: Dashboard) {
    return isEmpty ? (
      <ScrollContent onRefresh={query.refetch}>
        <BusinessMarginCard totals={dashboard.totals} />
        <FirstSteps />
      </ScrollContent>
    ) : (
      <ScrollContent
        onRefresh={query.refetch}
        bottomSpace={QUICK_ACTIONS_HEIGHT}
      >
        <BusinessMarginCard
          totals={query.isPlaceholderData ? undefined : dashboard.totals}
          action={<PeriodButton period={period} onChange={setPeriod} />}
          onPress={() => navigation.navigate('PeriodTotals', period)}
        />
        <PendingEntriesNotice />
        <MarginChart months={dashboard.months} />
        <PendingApprovals approvals={dashboard.pendingApprovals} />
        <Receivables receivables={dashboard.receivables} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.dashboard')}
          subtitle={subtitle}
          action={<ActivityButton />}
        />
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {renderDashboard}
      </QueryView>
      {!isEmpty && <QuickActions />}
    </Screen>
  );
}
