import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatRelativeDay } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Button, Card, QueryView, Row, RowsSkeleton, Text } from '@/shared/ui';
import { hasAction, isAwaitingTransfer } from '../domain/milestones';
import { useContract } from '../hooks/useContract';
import { ClientActions } from './ClientActions';

type Props = { projectId: string; milestoneId: string };

/** A milestone that awaits the client's answer or transfer. Renders nothing for any other. */
export function MilestoneApprovalCard({ projectId, milestoneId }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openMilestone = () =>
    navigation.navigate('Milestone', { projectId, milestoneId });
  return (
    <QueryView
      query={useContract(projectId)}
      skeleton={<RowsSkeleton count={1} />}
      isInline
    >
      {contract => {
        const milestone = contract?.milestones.find(
          ({ id }) => id === milestoneId,
        );
        if (!contract || !milestone) {
          return null;
        }
        const isTransferDue = isAwaitingTransfer(contract, milestone);
        if (!isTransferDue && !hasAction(milestone, 'approve')) {
          return null;
        }
        const stateName = t(`contracts.states.${milestone.state}`);
        return (
          <Card isFlush>
            <Row
              icon={HandCoins}
              tone="warning"
              title={milestone.title}
              caption={`${stateName} ${formatRelativeDay(milestone.stateChangedAt)}`}
              trailing={
                <Text variant="label">{formatMoney(milestone.balance)}</Text>
              }
              onPress={openMilestone}
            />
            <View className="gap-2.5 px-4 pb-4">
              {isTransferDue ? (
                <Button
                  isCompact
                  label={t('contracts.transfer.title')}
                  onPress={openMilestone}
                />
              ) : (
                <ClientActions
                  contract={contract}
                  milestone={milestone}
                  isCompact
                  onTransferDue={openMilestone}
                />
              )}
            </View>
          </Card>
        );
      }}
    </QueryView>
  );
}
