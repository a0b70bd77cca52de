import Big from 'big.js';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateLineAmounts } from '@/shared/domain/arithmetic';
import {
  formatDecimal,
  formatFullDate,
  formatMoney,
  formatPercent,
  formatUnit,
} from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import type { Schemas } from '@/shared/infrastructure/api';
import { Card, Figure, Row, RowGroup, Sheet, Text } from '@/shared/ui';

function LineRow({ line }: { line: Schemas['SnapshotLine'] }) {
  const { t } = useTranslation();
  const details = [
    `${formatDecimal(line.qty)} ${formatUnit(line.unit)} × ${formatMoney(line.unitPrice)}`,
    Big(line.discountPct).gt(0) && `−${formatPercent(line.discountPct)}`,
    `${t('account.retained.vat')} ${formatPercent(line.vatPct)}`,
  ];
  return (
    <Row
      title={line.description}
      caption={joinCaption(details)}
      trailing={
        <Text variant="label" isTabular>
          {formatMoney(calculateLineAmounts(line).net)}
        </Text>
      }
    />
  );
}

/** Opens the budget's totals and lines. */
export function RetainedBudgetRow({
  budget,
}: {
  budget: Schemas['SnapshotBudget'];
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { kind, version, approvedAt, approvalChannel, approverName } = budget;
  const title = t(
    kind === 'budget'
      ? 'account.retained.budget'
      : 'account.retained.changeOrder',
    { version },
  );
  const approval = joinCaption([
    approvedAt &&
      t('account.retained.approvedOn', { date: formatFullDate(approvedAt) }),
    approvalChannel === 'app' ? approverName : t('account.retained.recorded'),
  ]);

  return (
    <>
      <Row
        icon={FileText}
        title={title}
        caption={approval}
        trailing={
          <Text variant="label" isTabular>
            {formatMoney(budget.total)}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle={approval}
          onClose={() => setIsOpen(false)}
        >
          <Card>
            <View className="flex-row gap-3">
              <Figure
                label={t('account.retained.subtotal')}
                value={formatMoney(budget.subtotal)}
              />
              <Figure
                label={t('account.retained.vat')}
                value={formatMoney(budget.vatTotal)}
              />
            </View>
          </Card>
          <RowGroup>
            {budget.lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
