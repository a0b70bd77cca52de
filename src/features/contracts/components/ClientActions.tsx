import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { Button, ConnectionHint, useConfirm } from '@/shared/ui';
import { approveMilestone, type Contract, type Milestone } from '../api';
import { hasAction, hasOpenMandate } from '../domain/milestones';
import { useContractMutation } from '../hooks/useContractMutation';
import { DisputeSheet } from './DisputeSheet';

type Props = {
  contract: Contract;
  milestone: Milestone;
  isCompact?: boolean;
  /** Called after an approval that leads to no debit. */
  onTransferDue?: () => void;
};

/** "Dispute" and "Approve". Asks first if the approval leads to a debit. */
export function ClientActions({
  contract,
  milestone,
  isCompact,
  onTransferDue,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isDisputing, setIsDisputing] = useState(false);
  const willDebit = hasOpenMandate(contract);
  const approve = useContractMutation(
    async () => {
      await approveMilestone(milestone);
      if (!willDebit) {
        onTransferDue?.();
      }
    },
    t(
      willDebit
        ? 'contracts.approval.doneWithDebit'
        : 'contracts.approval.doneWithTransfer',
    ),
  );
  const buttonProps = { isCompact, needsConnection: true, className: 'flex-1' };

  async function confirmAndApprove() {
    const amount = formatMoney(milestone.balance);
    const question = {
      title: t('contracts.approval.confirmTitle', { title: milestone.title }),
      message: t('contracts.approval.confirmMessage', {
        amount,
        company: contract.companyName,
        digits: contract.mandateLastDigits,
      }),
      confirmLabel: t('contracts.approval.confirm', { amount }),
    };
    if (!willDebit || (await confirm(question))) {
      approve.mutate();
    }
  }

  return (
    <>
      <View className="flex-row gap-2">
        {hasAction(milestone, 'dispute') && (
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('contracts.dispute.open')}
            isDisabled={approve.isPending}
            onPress={() => setIsDisputing(true)}
          />
        )}
        <Button
          {...buttonProps}
          label={t(
            willDebit && contract.mandateStatus === 'active'
              ? 'contracts.approval.approveAndPay'
              : 'contracts.approval.approve',
          )}
          isLoading={approve.isPending}
          onPress={confirmAndApprove}
        />
      </View>
      <ConnectionHint />
      {isDisputing && (
        <DisputeSheet
          milestone={milestone}
          onClose={() => setIsDisputing(false)}
        />
      )}
    </>
  );
}
