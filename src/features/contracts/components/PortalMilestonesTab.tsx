import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { Notice, Row, RowGroup, SectionTitle } from '@/shared/ui';
import type { Contract, Milestone } from '../api';
import {
  hasAction,
  hasOpenMandate,
  isAwaitingTransfer,
  isPaidInFull,
} from '../domain/milestones';
import { ClientActions } from './ClientActions';
import { ContractQueryView } from './ContractQueryView';
import { ContractSummary } from './ContractSummary';
import { DisputeReason } from './DisputeReason';
import { MandateSheet } from './MandateSheet';
import { MilestoneList } from './MilestoneList';
import { PaidInFullCard } from './PaidInFullCard';
import { TermsRow } from './TermsRow';
import { TransferDetails } from './TransferDetails';

function MilestonesOverview({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { projectId, isProjectCancelled } = contract;
  const [isMandateShown, setIsMandateShown] = useState(false);
  const shouldOfferMandate =
    contract.isDebitAvailable &&
    !hasOpenMandate(contract) &&
    Number(contract.outstandingAmount) > 0;

  function renderDetail(milestone: Milestone) {
    if (isAwaitingTransfer(contract, milestone)) {
      return <TransferDetails contract={contract} milestone={milestone} />;
    }
    return (
      hasAction(milestone, 'approve') && (
        <>
          <DisputeReason milestone={milestone} />
          <ClientActions contract={contract} milestone={milestone} isCompact />
        </>
      )
    );
  }

  return (
    <>
      {isProjectCancelled && (
        <Notice tone="neutral" message={t('contracts.projectCancelled')} />
      )}
      <ContractSummary contract={contract} label={t('contracts.paid')} />
      {isPaidInFull(contract) && <PaidInFullCard />}
      {shouldOfferMandate && (
        <RowGroup>
          <Row
            icon={Landmark}
            title={t('contracts.mandate.setUp')}
            caption={t('contracts.mandate.offer')}
            onPress={() => navigation.navigate('MandateSetup', { projectId })}
          />
        </RowGroup>
      )}
      <MilestoneList contract={contract} renderDetail={renderDetail} />
      <SectionTitle title={t('contracts.agreement')} />
      <RowGroup>
        <TermsRow contract={contract} />
        {hasOpenMandate(contract) && (
          <Row
            icon={Landmark}
            title={t('contracts.mandate.title')}
            caption={t('contracts.mandate.account', {
              digits: contract.mandateLastDigits,
            })}
            onPress={() => setIsMandateShown(true)}
          />
        )}
      </RowGroup>
      {isMandateShown && (
        <MandateSheet
          contract={contract}
          onClose={() => setIsMandateShown(false)}
        />
      )}
    </>
  );
}

export function PortalMilestonesTab({ projectId }: { projectId: string }) {
  return (
    <ContractQueryView projectId={projectId}>
      {contract => <MilestonesOverview contract={contract} />}
    </ContractQueryView>
  );
}
