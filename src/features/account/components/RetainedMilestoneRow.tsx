import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneHistory, MilestonePill } from '@/features/contracts';
import { formatFullDate, formatMoney } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';
import { Pill, Row, RowGroup, Sheet } from '@/shared/ui';

/** Opens the milestone's payments and history. */
export function RetainedMilestoneRow({
  milestone,
}: {
  milestone: Schemas['MilestoneRecord'];
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, amount, state, payments } = milestone;

  return (
    <>
      <Row
        icon={Flag}
        tone={state === 'paid' ? 'success' : 'info'}
        title={title}
        caption={formatMoney(amount)}
        trailing={<MilestonePill state={state} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle={formatMoney(amount)}
          onClose={() => setIsOpen(false)}
        >
          {payments.length > 0 && (
            <RowGroup>
              {payments.map(payment => (
                <Row
                  key={payment.id}
                  icon={ArrowDownLeft}
                  tone={payment.reversedAt ? 'neutral' : 'success'}
                  title={formatMoney(payment.amount)}
                  caption={`${t(`contracts.payment.methods.${payment.method}`)} · ${formatFullDate(payment.date)}`}
                  trailing={
                    payment.reversedAt && (
                      <Pill label={t('contracts.payment.reversed')} />
                    )
                  }
                />
              ))}
            </RowGroup>
          )}
          <MilestoneHistory milestone={milestone} />
        </Sheet>
      )}
    </>
  );
}
