import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConnectionHint, Notice, Sheet, showToast } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { recordApproval } from '../api';
import type { Budget } from '../domain/types';
import { getBudgetName } from '../labels';

const CHANNELS = ['paper', 'phone'] as const;

export function RecordApprovalSheet({
  budget,
  onClose,
}: {
  budget: Budget;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('paper');
  const approval = useMutation({
    mutationFn: () => recordApproval(budget.id, { channel }),
    meta: { changes: 'budgets' },
    onSuccess: () => {
      showToast(t('budgets.recordApproval.recorded'));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('budgets.recordApproval.title')}
      subtitle={t('budgets.recordApproval.subtitle')}
      onClose={onClose}
    >
      <AmountSummary label={getBudgetName(budget)} amount={budget.total} />
      <ChoiceField
        label={t('budgets.recordApproval.channel')}
        options={CHANNELS.map(value => ({
          value,
          label: t(`budgets.recordApproval.${value}`),
        }))}
        value={channel}
        onChange={setChannel}
      />
      <Notice
        tone="neutral"
        message={t('budgets.recordApproval.explanation')}
      />
      <ConnectionHint />
      <Button
        needsConnection
        label={t('budgets.recordApproval.confirm')}
        isLoading={approval.isPending}
        onPress={approval.mutate}
      />
    </Sheet>
  );
}
