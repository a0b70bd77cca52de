import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { useCurrentUser } from '@/shared/infrastructure/session';
import type { ScreenProps } from '@/shared/navigation';
import {
  BottomBar,
  Card,
  EmptyState,
  Figure,
  Header,
  IconTile,
  Screen,
  Text,
} from '@/shared/ui';
import { cancelRequest, type Contract, type Milestone } from '../api';
import { ClientActions } from '../components/ClientActions';
import { ContractorActions } from '../components/ContractorActions';
import { ContractQueryView } from '../components/ContractQueryView';
import { DisputeReason } from '../components/DisputeReason';
import { MilestoneHistory } from '../components/MilestoneHistory';
import { STATE_STYLES } from '../components/milestoneStyles';
import { PaymentList } from '../components/PaymentList';
import { MilestonePill } from '../components/StatusPills';
import { TransferDetails } from '../components/TransferDetails';
import { UndoButton } from '../components/UndoButton';
import {
  hasAction,
  isAwaitingTransfer,
  isPartlyPaid,
} from '../domain/milestones';
import { useContract } from '../hooks/useContract';

type Props = { contract: Contract; milestone: Milestone };

function MilestoneCard({ contract, milestone }: Props) {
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
        <View className="flex-row gap-3 rounded-xl bg-muted px-3 py-2.5">
          <Figure
            label={t('contracts.paid')}
            value={formatMoney(milestone.paidAmount)}
          />
          <Figure
            label={t('contracts.leftToPay')}
            value={formatMoney(milestone.balance)}
          />
        </View>
      )}
      <Text color="muted-foreground">{getGuidance()}</Text>
      <DisputeReason milestone={milestone} />
      {isTransferDue && (
        <TransferDetails contract={contract} milestone={milestone} />
      )}
    </Card>
  );
}

function MilestoneFooter({ contract, milestone }: Props) {
  const { t } = useTranslation();
  if (hasAction(milestone, 'approve')) {
    return (
      <BottomBar>
        <ClientActions contract={contract} milestone={milestone} />
      </BottomBar>
    );
  }
  return (
    hasAction(milestone, 'record_payment') && (
      <BottomBar>
        <ContractorActions contract={contract} milestone={milestone} />
        {hasAction(milestone, 'cancel_request') && (
          <UndoButton
            variant="link"
            label={t('contracts.request.cancel')}
            question={{
              title: t('contracts.request.cancelTitle'),
              message: t('contracts.request.cancelMessage'),
              confirmLabel: t('contracts.request.cancel'),
              cancelLabel: t('contracts.keep'),
            }}
            sendRequest={() => cancelRequest(milestone.id)}
            successMessage={t('contracts.events.cancel_request')}
          />
        )}
      </BottomBar>
    )
  );
}

export function MilestoneScreen({ route }: ScreenProps<'Milestone'>) {
  const { t } = useTranslation();
  const { projectId, milestoneId } = route.params;
  const projectName = useContract(projectId).data?.projectName;
  const findMilestone = (contract: Contract) =>
    contract.milestones.find(({ id }) => id === milestoneId);

  return (
    <Screen
      header={
        <Header title={t('contracts.milestone')} subtitle={projectName} />
      }
    >
      <ContractQueryView
        projectId={projectId}
        renderFooter={contract => {
          const milestone = findMilestone(contract);
          return (
            milestone && (
              <MilestoneFooter contract={contract} milestone={milestone} />
            )
          );
        }}
      >
        {contract => {
          const milestone = findMilestone(contract);
          return milestone ? (
            <>
              <MilestoneCard contract={contract} milestone={milestone} />
              {milestone.payments.length > 0 && (
                <PaymentList milestone={milestone} />
              )}
              <MilestoneHistory milestone={milestone} />
            </>
          ) : (
            <EmptyState
              icon={Flag}
              tone="neutral"
              title={t('contracts.removed.title')}
              message={t('contracts.removed.message')}
            />
          );
        }}
      </ContractQueryView>
    </Screen>
  );
}
