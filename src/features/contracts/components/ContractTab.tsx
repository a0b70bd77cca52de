import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStartChangeOrder } from '@/features/budgets';
import { isProjectOpen, useProject } from '@/features/projects';
import { useStackNavigation } from '@/shared/navigation';
import { Notice, Row, RowGroup, SectionTitle } from '@/shared/ui';
import type { Contract, Milestone } from '../api';
import { hasAction, isPaidInFull } from '../domain/milestones';
import { ContractorActions } from './ContractorActions';
import { ContractProposal } from './ContractProposal';
import { ContractQueryView } from './ContractQueryView';
import { ContractSummary } from './ContractSummary';
import { DisputeReason } from './DisputeReason';
import { FinishProjectButton } from './FinishProjectButton';
import { InviteNotice } from './InviteNotice';
import { MilestoneList } from './MilestoneList';
import { PaidInFullCard } from './PaidInFullCard';
import { TermsRow } from './TermsRow';

function ContractOverview({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { projectId, milestones, isProjectCancelled } = contract;
  const project = useProject(projectId).data;
  const isOpen = !!project && isProjectOpen(project);
  const startChangeOrder = useStartChangeOrder(projectId);
  const nextMilestone = milestones.find(milestone =>
    hasAction(milestone, 'request'),
  );

  function renderDetail(milestone: Milestone) {
    const needsContractor =
      milestone === nextMilestone ||
      ['approved', 'disputed', 'failed'].includes(milestone.state);
    return (
      needsContractor && (
        <>
          <DisputeReason milestone={milestone} />
          <ContractorActions
            contract={contract}
            milestone={milestone}
            isCompact
          />
        </>
      )
    );
  }

  return (
    <>
      {isProjectCancelled && (
        <Notice tone="neutral" message={t('contracts.projectCancelled')} />
      )}
      <ContractSummary contract={contract} label={t('contracts.collected')} />
      {isPaidInFull(contract) && (
        <PaidInFullCard>
          {isOpen && <FinishProjectButton projectId={projectId} />}
        </PaidInFullCard>
      )}
      <InviteNotice projectId={projectId} />
      <MilestoneList contract={contract} renderDetail={renderDetail} />
      <SectionTitle title={t('contracts.agreement')} />
      <RowGroup>
        <TermsRow contract={contract} />
        {milestones.some(milestone => milestone.isEditable) && (
          <Row
            icon={Pencil}
            title={t('contracts.plan.edit')}
            caption={t('contracts.plan.editCaption')}
            onPress={() => navigation.navigate('MilestonePlan', { projectId })}
          />
        )}
        {isOpen && (
          <Row
            icon={FilePlus}
            title={t('contracts.newChangeOrder')}
            caption={t('contracts.newChangeOrderCaption')}
            onPress={startChangeOrder}
          />
        )}
      </RowGroup>
    </>
  );
}

export function ContractTab({ projectId }: { projectId: string }) {
  return (
    <ContractQueryView
      projectId={projectId}
      emptyState={<ContractProposal projectId={projectId} />}
    >
      {contract => <ContractOverview contract={contract} />}
    </ContractQueryView>
  );
}
