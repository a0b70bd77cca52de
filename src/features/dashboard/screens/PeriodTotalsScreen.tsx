import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Header,
  List,
  Screen,
  SectionTitle,
  SegmentTabs,
} from '@/shared/ui';
import { BusinessMarginCard } from '../components/BusinessMarginCard';
import { ExportSheet } from '../components/ExportSheet';
import { PendingEntriesNotice } from '../components/PendingEntriesNotice';
import { PeriodButton } from '../components/PeriodButton';
import { PeriodEntryList } from '../components/PeriodEntryList';
import { PeriodListPlaceholder } from '../components/PeriodListPlaceholder';
import { RankedProjectRow } from '../components/RankedProjectRow';
import { formatDateRange } from '../domain/periods';
import { useProjectRanking } from '../hooks/useDashboardQueries';

const TABS = ['all', 'income', 'expense', 'projects'] as const;

export function PeriodTotalsScreen({ route }: ScreenProps<'PeriodTotals'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params);
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const [isExporting, setIsExporting] = useState(false);
  const query = useProjectRanking(period);
  const ranking = query.data;

  const summary = (
    <>
      <BusinessMarginCard
        totals={ranking?.totals}
        action={<PeriodButton period={period} onChange={setPeriod} />}
      />
      <PendingEntriesNotice />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('dashboard.period.title')}
          subtitle={ranking && formatDateRange(ranking.period)}
        />
      }
    >
      <SegmentTabs
        options={TABS.map(value => ({
          value,
          label: t(`dashboard.period.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab !== 'projects' ? (
        <PeriodEntryList
          period={period}
          kind={tab === 'all' ? null : tab}
          header={summary}
          refetchHeader={query.refetch}
        />
      ) : (
        <List
          variant="rows"
          items={(ranking?.projects ?? []).map(project => ({
            ...project,
            id: project.projectId,
          }))}
          renderItem={(project, index) => (
            <RankedProjectRow project={project} rank={index + 1} />
          )}
          onRefresh={query.refetch}
          header={
            <>
              {summary}
              <SectionTitle title={t('dashboard.period.ranking')} />
            </>
          }
          empty={<PeriodListPlaceholder query={query} />}
        />
      )}
      <BottomBar>
        <Button
          icon={Share}
          label={t('dashboard.export.title')}
          onPress={() => setIsExporting(true)}
        />
      </BottomBar>
      {isExporting && (
        <ExportSheet period={period} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
