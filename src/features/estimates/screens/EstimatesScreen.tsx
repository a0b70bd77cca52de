import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/shared/forms/NameSheet';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  CardsSkeleton,
  EmptyState,
  Header,
  List,
  NoResults,
  QueryView,
  Screen,
  SearchField,
  Text,
} from '@/shared/ui';
import type { Estimate } from '../api';
import { EstimateCard } from '../components/EstimateCard';
import { useEstimates, useEstimateWriter } from '../hooks/useEstimates';
import { searchEstimates } from '../searchEstimates';

export function EstimatesScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useEstimates();
  const { createEstimate } = useEstimateWriter();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const openEstimate = ({ id }: Estimate) =>
    navigation.navigate('EstimateEditor', { estimateId: id });
  const count = query.data?.length;

  const searchField = (
    <SearchField
      value={searchText}
      onChange={setSearchText}
      placeholder={t('estimates.search')}
    />
  );
  const usageHint = (
    <Text variant="caption" className="px-4 text-center">
      {t('estimates.usageHint')}
    </Text>
  );
  const emptyState = (
    <EmptyState
      icon={Ruler}
      title={t('estimates.empty.title')}
      message={t('estimates.empty.message')}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('estimates.title')}
          subtitle={count ? t('estimates.count', { count }) : undefined}
        />
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {estimates => (
          <List
            items={searchEstimates(estimates, searchText)}
            onRefresh={query.refetch}
            header={estimates.length > 0 && searchField}
            footer={estimates.length > 0 && usageHint}
            empty={estimates.length > 0 ? <NoResults /> : emptyState}
            renderItem={estimate => (
              <EstimateCard
                estimate={estimate}
                onPress={() => openEstimate(estimate)}
              />
            )}
          />
        )}
      </QueryView>
      <BottomBar>
        <Button
          label={t('estimates.new')}
          icon={Plus}
          onPress={() => setIsCreating(true)}
        />
      </BottomBar>
      {isCreating && (
        <NameSheet
          title={t('estimates.new')}
          label={t('estimates.name')}
          placeholder={t('estimates.namePlaceholder')}
          submitLabel={t('estimates.create')}
          onSubmit={async name =>
            openEstimate(await createEstimate({ name, lines: [] }))
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
