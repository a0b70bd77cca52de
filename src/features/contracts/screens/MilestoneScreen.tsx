import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, Header, Screen } from '@/shared/ui';
import type { Contract } from '../api';
import { ContractQueryView } from '../components/ContractQueryView';
import { MilestoneCard } from '../components/MilestoneCard';
import { MilestoneFooter } from '../components/MilestoneFooter';
import { MilestoneHistory } from '../components/MilestoneHistory';
import { PaymentList } from '../components/PaymentList';
import { useContract } from '../hooks/useContract';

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
