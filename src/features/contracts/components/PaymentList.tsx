import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { ConnectionHint, RowGroup, SectionTitle } from '@/shared/ui';
import { type Milestone, type Payment, reversePayment } from '../api';
import { hasAction } from '../domain/milestones';
import { PaymentRow } from './PaymentRow';
import { UndoButton } from './UndoButton';

function canReverse(milestone: Milestone, payment: Payment): boolean {
  return payment.isReversible && hasAction(milestone, 'reverse_payment');
}

type ReverseButtonProps = { milestoneId: string; payment: Payment };

function ReverseButton({ milestoneId, payment }: ReverseButtonProps) {
  const { t } = useTranslation();
  return (
    <UndoButton
      variant="link"
      label={t('contracts.payment.reverse')}
      question={{
        title: t('contracts.payment.reverseTitle'),
        message: t('contracts.payment.reverseMessage', {
          amount: formatMoney(payment.amount),
        }),
        confirmLabel: t('contracts.payment.reverseConfirm'),
      }}
      sendRequest={() => reversePayment(milestoneId, payment.id)}
      successMessage={t('contracts.events.reverse_payment')}
    />
  );
}

export function PaymentList({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation();
  const { payments } = milestone;
  return (
    <>
      <SectionTitle title={t('contracts.payments')} />
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            action={
              canReverse(milestone, payment) && (
                <ReverseButton milestoneId={milestone.id} payment={payment} />
              )
            }
          />
        ))}
      </RowGroup>
      {payments.some(payment => canReverse(milestone, payment)) && (
        <ConnectionHint />
      )}
    </>
  );
}
