import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField, useZodForm } from '@/shared/forms';
import { formatMoney } from '@/shared/i18n/format';
import { disputeMilestone, type Milestone } from '../api';
import { disputeSchema } from '../domain/formSchemas';
import { useContractSubmit } from '../hooks/useContractMutation';

type Props = { milestone: Milestone; onClose: () => void };

export function DisputeSheet({ milestone, onClose }: Props) {
  const { t } = useTranslation();
  const dispute = useContractSubmit(
    (reason: string) => disputeMilestone(milestone.id, { reason }),
    t('contracts.dispute.done'),
  );
  const controller = useZodForm(
    disputeSchema,
    { reason: '' },
    async ({ reason }) => {
      await dispute(reason);
      onClose();
    },
  );
  return (
    <FormSheet
      controller={controller}
      title={t('contracts.dispute.title')}
      subtitle={`${milestone.title} · ${formatMoney(milestone.balance)}`}
      submitLabel={t('contracts.dispute.send')}
      needsConnection
      onClose={onClose}
    >
      <FormTextField
        form={controller.form}
        name="reason"
        label={t('contracts.dispute.reason')}
        hint={t('contracts.dispute.hint')}
        multiline
      />
    </FormSheet>
  );
}
