import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import {
  MilestoneHistory,
  MilestonePill,
  PaymentRow,
} from '@/features/contracts';
import { formatMoney } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';
import { Row, RowGroup, Sheet } from '@/shared/ui';

/** Opens the milestone's payments and history. */
export function RetainedMilestoneRow({
  milestone,
}: {
  milestone: Schemas['MilestoneRecord'];
}) {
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
                <PaymentRow key={payment.id} payment={payment} />
              ))}
            </RowGroup>
          )}
          <MilestoneHistory milestone={milestone} />
        </Sheet>
      )}
    </>
  );
}
