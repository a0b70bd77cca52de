import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { Button, Row, RowGroup, Sheet } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import {
  adoptMovedPrices,
  dismissMovedPrices,
  findMovedPrice,
  type LineEdit,
} from '../domain/lineEdits';
import { calculateTotals } from '../domain/totals';
import type { DraftSheetProps } from './draftSheetProps';
import { LineThumbnail } from './LineRow';

export function MovedPricesSheet({ budget, writer, onClose }: DraftSheetProps) {
  const { t } = useTranslation();

  function applyEdit(edit: LineEdit) {
    onClose();
    writer.editLines(edit);
  }

  return (
    <Sheet
      title={t('budgets.movedPrices.title')}
      subtitle={t('budgets.movedPrices.explanation')}
      onClose={onClose}
    >
      <RowGroup>
        {budget.lines.filter(findMovedPrice).map(line => (
          <Row
            key={line.id}
            title={line.description}
            caption={t('budgets.movedPrices.change', {
              from: formatMoney(line.cataloguePrice),
              to: formatMoney(findMovedPrice(line)),
            })}
            leading={<LineThumbnail line={line} />}
          />
        ))}
      </RowGroup>
      <AmountSummary
        label={t('budgets.totals.newTotal')}
        amount={calculateTotals(adoptMovedPrices(budget.lines)).total}
      />
      <Button
        label={t('budgets.movedPrices.adopt')}
        onPress={() => applyEdit(adoptMovedPrices)}
      />
      <Button
        variant="secondary"
        label={t('budgets.movedPrices.dismiss')}
        onPress={() => applyEdit(dismissMovedPrices)}
      />
    </Sheet>
  );
}
