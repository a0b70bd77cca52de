import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatMoney } from '@/shared/i18n/format';
import { Pill, Row } from '@/shared/ui';
import type { Payment } from '../api';

type Props = {
  payment: Payment;
  /** Shown unless the payment is reversed. */
  action?: ReactNode;
};

export function PaymentRow({ payment, action }: Props) {
  const { t } = useTranslation();
  const { amount, method, date, reversedAt } = payment;
  const reversalLabel = t(
    method === 'debit'
      ? 'contracts.payment.returned'
      : 'contracts.payment.reversed',
  );
  return (
    <Row
      icon={reversedAt ? Undo2 : ArrowDownLeft}
      tone={reversedAt ? 'neutral' : 'success'}
      title={formatMoney(amount)}
      caption={`${t(`contracts.payment.methods.${method}`)} · ${formatDate(date)}`}
      trailing={reversedAt ? <Pill label={reversalLabel} /> : action}
    />
  );
}
