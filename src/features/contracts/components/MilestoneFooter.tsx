import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/shared/ui';
import { cancelRequest, type Contract, type Milestone } from '../api';
import { hasAction } from '../domain/milestones';
import { ClientActions } from './ClientActions';
import { ContractorActions } from './ContractorActions';
import { UndoButton } from './UndoButton';

type Props = { contract: Contract; milestone: Milestone };

export function MilestoneFooter({ contract, milestone }: Props) {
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
