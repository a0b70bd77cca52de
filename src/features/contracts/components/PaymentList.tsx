import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { formatDate, formatMoney } from '@/shared/i18n/format';
import { ConnectionHint, Pill, Row, RowGroup, SectionTitle } from '@/shared/ui';
import { type Milestone, type Payment, reversePayment } from '../api';
import { hasAction } from '../domain/milestones';
import { UndoButton } from './UndoButton';

function canReverse(milestone: Milestone, payment: Payment): boolean {
  return payment.isReversible && hasAction(milestone, 'reverse_payment');
}

function PaymentRow({
  milestone,
  payment,
}: {
  milestone: Milestone;
  payment: Payment;
}) {
  const { t } = useTranslation();
  return (
    <Row
      icon={payment.reversedAt ? Undo2 : ArrowDownLeft}
      tone={payment.reversedAt ? 'neutral' : 'success'}
      title={formatMoney(payment.amount)}
      caption={`${t(`contracts.payment.methods.${payment.method}`)} · ${formatDate(payment.date)}`}
      trailing={
        payment.reversedAt ? (
          <Pill
            label={t(
              payment.method === 'debit'
                ? 'contracts.payment.returned'
                : 'contracts.payment.reversed',
            )}
          />
        ) : (
          canReverse(milestone, payment) && (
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
              sendRequest={() => reversePayment(milestone.id, payment.id)}
              successMessage={t('contracts.events.reverse_payment')}
            />
          )
        )
      }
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
            milestone={milestone}
            payment={payment}
          />
        ))}
      </RowGroup>
      {payments.some(payment => canReverse(milestone, payment)) && (
        <ConnectionHint />
      )}
    </>
  );
}
