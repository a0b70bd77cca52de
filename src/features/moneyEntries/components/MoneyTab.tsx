import Camera from 'lucide-react-native/icons/camera';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  List,
  Notice,
  QueryView,
  RowsSkeleton,
  Skeleton,
} from '@/shared/ui';
import {
  calculateTotals,
  type EntryKind,
  filterByKind,
  type MoneyEntry,
  sortEntries,
} from '../domain/entries';
import {
  useCostPlan,
  useMoneyEntries,
  useRefusedEntryIds,
} from '../hooks/useMoneyEntries';
import { CategoryBreakdown } from './CategoryBreakdown';
import { CostPlanCard } from './CostPlanCard';
import { EntryRow } from './EntryRow';
import { KindFilter } from './KindFilter';
import { ProjectMarginCard } from './ProjectMarginCard';

const skeleton = (
  <>
    <Skeleton className="h-[170px] !rounded-2xl" />
    <RowsSkeleton count={4} />
  </>
);

export function MoneyTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useMoneyEntries(projectId);
  const { data: plan, refetch: refetchPlan } = useCostPlan(projectId);
  const refusedIds = useRefusedEntryIds();
  const [shownKind, setShownKind] = useState<EntryKind | null>(null);
  const openForm = (kind: EntryKind) =>
    navigation.navigate('MoneyEntryForm', { kind, projectId });

  function renderSummary(listedEntries: MoneyEntry[]) {
    const entries = listedEntries.filter(({ id }) => !refusedIds.includes(id));
    return (
      <>
        <ProjectMarginCard totals={calculateTotals(entries)} />
        {plan?.hasApprovedBudget && (
          <CostPlanCard plan={plan} entries={entries} />
        )}
        {listedEntries.length > 0 && (
          <KindFilter kind={shownKind} onChange={setShownKind} />
        )}
        {shownKind === 'expense' && <CategoryBreakdown entries={entries} />}
      </>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={skeleton}>
        {entries => (
          <List
            variant="rows"
            items={sortEntries(
              shownKind ? filterByKind(entries, shownKind) : entries,
            )}
            renderItem={entry => <EntryRow entry={entry} />}
            onRefresh={() => Promise.all([query.refetch(), refetchPlan()])}
            header={
              query.isPartial ? (
                <Notice message={t('moneyEntries.partialList')} />
              ) : (
                renderSummary(entries)
              )
            }
            empty={
              <EmptyState
                icon={Wallet}
                title={t(`moneyEntries.empty.${shownKind ?? 'all'}`)}
                message={t('moneyEntries.empty.message')}
              />
            }
          />
        )}
      </QueryView>
      <BottomBar>
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            label={t('moneyEntries.add.income')}
            onPress={() => openForm('income')}
            className="flex-1"
          />
          <Button
            icon={Camera}
            label={t('moneyEntries.add.expense')}
            onPress={() => openForm('expense')}
            className="flex-1"
          />
        </View>
      </BottomBar>
    </>
  );
}
