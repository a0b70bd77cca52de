import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDate,
  formatMoney,
  formatRelativeDay,
} from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { useStackNavigation } from '@/shared/navigation';
import { Row, RowGroup, SectionTitle } from '@/shared/ui';
import type { Contract, Milestone } from '../api';
import { isPartlyPaid } from '../domain/milestones';
import { STATE_STYLES } from './milestoneStyles';
import { MilestonePill } from './StatusPills';

function MilestoneRow({
  contract,
  milestone,
}: {
  contract: Contract;
  milestone: Milestone;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { state, payments } = milestone;

  function getDetail() {
    if (isPartlyPaid(milestone)) {
      return t('contracts.amountLeft', {
        amount: formatMoney(milestone.balance),
      });
    }
    const lastPayment = payments.filter(payment => !payment.reversedAt).pop();
    if (lastPayment) {
      return formatDate(lastPayment.date);
    }
    if (state !== 'pending') {
      return formatRelativeDay(milestone.stateChangedAt);
    }
    const changeOrder = contract.budgets.find(
      ({ id }) => id === milestone.changeOrderId,
    );
    // An untitled change order gives its number to the milestone's title.
    return (
      changeOrder?.title &&
      t('contracts.fromChangeOrder', { number: changeOrder.version })
    );
  }

  return (
    <Row
      icon={STATE_STYLES[state].icon}
      tone={STATE_STYLES[state].tone}
      title={milestone.title}
      caption={joinCaption([formatMoney(milestone.amount), getDetail()])}
      trailing={<MilestonePill state={state} />}
      onPress={() =>
        navigation.navigate('Milestone', {
          projectId: contract.projectId,
          milestoneId: milestone.id,
        })
      }
    />
  );
}

type Props = {
  contract: Contract;
  /** The content below a milestone's row, if any. */
  renderDetail: (milestone: Milestone) => ReactNode;
};

export function MilestoneList({ contract, renderDetail }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('contracts.milestones')} />
      <RowGroup>
        {contract.milestones.map(milestone => {
          const detail = renderDetail(milestone);
          return (
            <View key={milestone.id}>
              <MilestoneRow contract={contract} milestone={milestone} />
              {detail && <View className="gap-2.5 px-4 pb-3">{detail}</View>}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
