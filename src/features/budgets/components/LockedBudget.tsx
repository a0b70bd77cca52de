import Copy from 'lucide-react-native/icons/copy';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/features/projects';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  ConnectionHint,
  Notice,
  Screen,
  Text,
} from '@/shared/ui';
import type { Budget } from '../domain/types';
import { useCopyAction } from '../hooks/useCopyAction';
import { useOutline } from '../hooks/useOutline';

import { BudgetHeader } from './BudgetHeader';
import { BudgetStateNotice } from './BudgetStatus';
import { LineList } from './LineList';
import { ContractorLineRow } from './LineRow';
import { ProfitStrip } from './ProfitStrip';
import { RecordApprovalSheet } from './RecordApprovalSheet';
import { Terms } from './Terms';
import { Totals } from './Totals';

function NextStepButton({
  budget,
  onRecordApproval,
}: {
  budget: Budget;
  onRecordApproval: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const copyAction = useCopyAction(budget);
  const { projectId, state } = budget;
  if (state === 'sent') {
    return (
      <>
        <ConnectionHint />
        <Button
          needsConnection
          variant="secondary"
          label={t('budgets.recordApproval.title')}
          onPress={onRecordApproval}
        />
      </>
    );
  }
  if (state !== 'approved') {
    return <Button icon={Copy} {...copyAction} />;
  }
  return budget.kind === 'budget' && !budget.isContracted ? (
    <Button
      label={t('budgets.setUpContract')}
      onPress={() =>
        navigation.popTo('ProjectDetail', { projectId, tab: 'contract' })
      }
    />
  ) : (
    <Button
      variant="secondary"
      icon={ShoppingCart}
      label={t('budgets.tab.purchaseList')}
      onPress={() => navigation.navigate('PurchaseList', { projectId })}
    />
  );
}

type Props = {
  budget: Budget;
  onInvite: () => void;
  onRefresh: () => Promise<unknown>;
};

/** The contractor's view of a budget that was sent. */
export function LockedBudget({ budget, onInvite, onRefresh }: Props) {
  const { t } = useTranslation();
  const outline = useOutline(budget.lines);
  const project = useProject(budget.projectId).data;
  const [isRecordingApproval, setIsRecordingApproval] = useState(false);
  return (
    <Screen header={<BudgetHeader budget={budget} />}>
      <LineList
        lines={budget.lines}
        outline={outline}
        onRefresh={onRefresh}
        renderLine={(line, position) => (
          <ContractorLineRow line={line} {...position} />
        )}
        header={
          <>
            {budget.title !== '' && (
              <Text variant="heading">{budget.title}</Text>
            )}
            <BudgetStateNotice budget={budget} />
            {budget.state === 'sent' && project?.memberCount === 0 && (
              <Notice
                icon={UserPlus}
                message={t('budgets.invite', { name: project.clientName })}
                onPress={onInvite}
              />
            )}
          </>
        }
        footer={<Terms text={budget.terms} />}
      />
      <BottomBar>
        <ProfitStrip lines={budget.lines} />
        <Totals lines={budget.lines} />
        <NextStepButton
          budget={budget}
          onRecordApproval={() => setIsRecordingApproval(true)}
        />
      </BottomBar>
      {isRecordingApproval && (
        <RecordApprovalSheet
          budget={budget}
          onClose={() => setIsRecordingApproval(false)}
        />
      )}
    </Screen>
  );
}
