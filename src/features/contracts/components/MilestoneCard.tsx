import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { Card, Figure, IconTile, Text } from '@/shared/ui';
import { FigurePanel } from '@/shared/ui/FigurePanel';
import { type Contract, type Milestone } from '../api';
import { isAwaitingTransfer, isPartlyPaid } from '../domain/milestones';
import { DisputeReason } from './DisputeReason';
import { STATE_STYLES } from './milestoneStyles';
import { MilestonePill } from './StatusPills';
import { TransferDetails } from './TransferDetails';

type Props = { contract: Contract; milestone: Milestone };

export function MilestoneCard({ contract, milestone }: Props) {
  const { t } = useTranslation();
  const role = useCurrentUser().role === 'client' ? 'client' : 'contractor';
  const { state } = milestone;
  const isTransferDue =
    role === 'client' && isAwaitingTransfer(contract, milestone);

  function getGuidance() {
    if (contract.isProjectCancelled && state === 'pending') {
      return t('contracts.projectCancelled');
    }
    return isTransferDue
      ? t('contracts.guidance.transfer')
      : t(`contracts.guidance.${role}.${state}`);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={STATE_STYLES[state].icon}
          tone={STATE_STYLES[state].tone}
        />
        <Text variant="heading" role="heading" className="flex-1">
          {milestone.title}
        </Text>
        <MilestonePill state={state} />
      </View>
      <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(milestone.amount)}
      </Text>
      {isPartlyPaid(milestone) && (
        <FigurePanel>
          <Figure
            label={t('contracts.paid')}
            value={formatMoney(milestone.paidAmount)}
          />
          <Figure
            label={t('contracts.leftToPay')}
            value={formatMoney(milestone.balance)}
          />
        </FigurePanel>
      )}
      <Text color="muted-foreground">{getGuidance()}</Text>
      <DisputeReason milestone={milestone} />
      {isTransferDue && (
        <TransferDetails contract={contract} milestone={milestone} />
      )}
    </Card>
  );
}
