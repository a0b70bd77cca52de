import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CompanyDetailsSheet,
  listMissingDetails,
  useCompany,
} from '@/features/companies';
import { useProject } from '@/features/projects';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { needsUser, usePendingWrite } from '@/shared/infrastructure/queue';
import { Button, ConnectionHint, Notice, Sheet, showToast } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { sendBudget } from '../api';
import type { Budget } from '../domain/types';
import { useBudgets } from '../hooks/useBudgets';
import { getBudgetName } from '../labels';

const REQUIRED_COMPANY_FIELDS = ['taxId', 'address', 'phone', 'terms'] as const;
const VALIDITY_DAY_COUNTS = ['15', '30', '60', '90'];

type Props = { budget: Budget; onSent: () => void; onClose: () => void };

function ConfirmSendSheet({ budget, onSent, onClose }: Props) {
  const { t } = useTranslation();
  const [validityDays, setValidityDays] = useState('30');
  const project = useProject(budget.projectId).data;
  const sentBudget = useBudgets(budget.projectId).data?.find(
    ({ id, state }) => state === 'sent' && id !== budget.id,
  );
  const pendingWrite = usePendingWrite(budget.id);
  const isRefused = pendingWrite !== undefined && needsUser(pendingWrite);
  const isSaving = pendingWrite !== undefined && !isRefused;

  const send = useMutation({
    mutationFn: () => sendBudget(budget, Number(validityDays)),
    meta: { changes: 'budgets' },
    onSuccess: () => {
      showToast(t('budgets.send.sent', { name: getBudgetName(budget) }));
      onSent();
    },
  });

  return (
    <Sheet
      title={t('budgets.send.title', { name: getBudgetName(budget) })}
      subtitle={joinCaption([project?.clientName, project?.name])}
      onClose={onClose}
    >
      <AmountSummary
        label={t('budgets.send.total', { count: budget.lines.length })}
        amount={budget.total}
      />
      <ChoiceField
        isScrollable
        label={t('budgets.send.validity')}
        options={VALIDITY_DAY_COUNTS.map(value => ({
          value,
          label: t('budgets.send.days', { days: value }),
        }))}
        value={validityDays}
        onChange={setValidityDays}
      />
      {sentBudget && (
        <Notice
          tone="warning"
          message={t('budgets.send.replaces', {
            name: getBudgetName(sentBudget),
          })}
        />
      )}
      <Notice
        tone={isRefused ? 'destructive' : 'neutral'}
        message={pendingWrite?.refusal?.message ?? t('budgets.send.locks')}
      />
      <ConnectionHint />
      <Button
        needsConnection
        icon={Send}
        label={t(
          isSaving ? 'budgets.saveState.saving' : 'budgets.send.confirm',
        )}
        isDisabled={isRefused}
        isLoading={isSaving || send.isPending}
        onPress={send.mutate}
      />
    </Sheet>
  );
}

/** Asks first for the company details that are missing, since the budget keeps those it is sent with. */
export function SendSheet(props: Props) {
  const company = useCompany().data;
  const [isCompanySaved, setIsCompanySaved] = useState(false);
  const hasMissingDetails =
    !company || listMissingDetails(company, REQUIRED_COMPANY_FIELDS).length > 0;
  return hasMissingDetails && !isCompanySaved ? (
    <CompanyDetailsSheet
      requiredFields={REQUIRED_COMPANY_FIELDS}
      onSaved={() => setIsCompanySaved(true)}
      onClose={props.onClose}
    />
  ) : (
    <ConfirmSendSheet {...props} />
  );
}
