import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallback } from '@/shared/forms/FormFallback';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState } from '@/shared/ui';
import type { Milestone } from '../api';
import { PaymentForm } from '../components/PaymentForm';
import { listPayableMilestones } from '../domain/milestones';
import { useContract } from '../hooks/useContract';

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const { t } = useTranslation();
  const { projectId, milestoneId } = route.params;
  const query = useContract(projectId);
  // Fixed at the first load, so that the form stays open while its payment settles a milestone.
  const [milestones, setMilestones] = useState<Milestone[]>();
  if (query.data && !milestones) {
    setMilestones(
      listPayableMilestones(query.data).filter(
        ({ id }) => id === (milestoneId ?? id),
      ),
    );
  }

  return milestones?.[0] ? (
    <PaymentForm milestones={milestones} initialMilestone={milestones[0]} />
  ) : (
    <FormFallback title={t('contracts.payment.record')} query={query}>
      <EmptyState
        icon={Check}
        tone="success"
        title={t('contracts.payment.nothingDueTitle')}
        message={t('contracts.payment.nothingDueMessage')}
      />
    </FormFallback>
  );
}
