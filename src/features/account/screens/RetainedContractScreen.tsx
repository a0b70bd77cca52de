import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumMoney } from '@/shared/domain/arithmetic';
import { formatFullDate, formatMoney } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { findInList } from '@/shared/infrastructure/query';
import type { ScreenProps } from '@/shared/navigation';
import {
  Card,
  Figure,
  Header,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '@/shared/ui';
import { FigurePanel } from '@/shared/ui/FigurePanel';
import type { RetainedContract } from '../api';
import { RetainedBudgetRow } from '../components/RetainedBudgetRow';
import { RetainedMilestoneRow } from '../components/RetainedMilestoneRow';
import { useRetainedContracts } from '../hooks/useRetainedContracts';

function RecordContent({ snapshot, createdAt, expiresAt }: RetainedContract) {
  const { t } = useTranslation();
  const { milestones, budgets, terms } = snapshot;
  const dates = {
    date: formatFullDate(createdAt),
    expiry: formatFullDate(expiresAt),
  };

  return (
    <ScrollContent>
      <Card>
        <View>
          <Text variant="overline">{t('account.retained.total')}</Text>
          <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(snapshot.total)}
          </Text>
        </View>
        <FigurePanel>
          <Figure
            label={t('account.retained.paid')}
            value={formatMoney(
              sumMoney(milestones.map(item => item.paidAmount)),
            )}
          />
          <Figure
            label={t('account.retained.unpaid')}
            value={formatMoney(sumMoney(milestones.map(item => item.balance)))}
          />
        </FigurePanel>
      </Card>
      <Notice icon={Archive} message={t('account.retained.keptUntil', dates)} />

      <SectionTitle title={t('account.retained.parties')} />
      <RowGroup>
        <Row
          icon={Building2}
          tone="neutral"
          title={snapshot.companyName}
          caption={joinCaption([
            snapshot.companyTaxId,
            snapshot.companyAddress,
          ])}
        />
        <Row
          icon={User}
          tone="neutral"
          title={snapshot.clientName}
          caption={snapshot.projectAddress}
        />
      </RowGroup>

      <SectionTitle title={t('account.retained.milestones')} />
      <RowGroup>
        {milestones.map(milestone => (
          <RetainedMilestoneRow key={milestone.id} milestone={milestone} />
        ))}
      </RowGroup>

      <SectionTitle title={t('account.retained.budgets')} />
      <RowGroup>
        {budgets.map((budget, index) => (
          <RetainedBudgetRow key={index} budget={budget} />
        ))}
      </RowGroup>

      {!!terms && (
        <>
          <SectionTitle title={t('account.retained.terms')} />
          <Card>
            <Text selectable>{terms}</Text>
          </Card>
        </>
      )}
    </ScrollContent>
  );
}

export function RetainedContractScreen({
  route,
}: ScreenProps<'RetainedContract'>) {
  const { t } = useTranslation();
  const query = findInList(useRetainedContracts(), route.params.recordId);
  return (
    <Screen
      header={
        <Header
          title={query.data?.snapshot.projectName ?? ''}
          subtitle={t('account.retained.record')}
        />
      }
    >
      <QueryView query={query}>
        {record => <RecordContent {...record} />}
      </QueryView>
    </Screen>
  );
}
