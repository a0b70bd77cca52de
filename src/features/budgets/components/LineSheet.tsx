import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormChoiceField, FormError, useZodForm } from '@/shared/forms';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { Button, IconButton, Sheet } from '@/shared/ui';
import { lineSchema, toLineFormInput } from '../domain/lineForm';
import type { NextLine } from '../domain/newLines';
import type { Budget, BudgetLine } from '../domain/types';
import { LineDescriptionField } from './LineDescriptionField';
import {
  LineAmountSummary,
  LineChapterField,
  LinePriceFields,
} from './LineFields';
import { LineThumbnail } from './LineRow';

type Props = {
  budget: Budget;
  line: BudgetLine;
  onSave: (line: BudgetLine, nextLine: NextLine) => Promise<void>;
  onDelete: (line: BudgetLine) => void;
  onClose: () => void;
};

export function LineSheet({ budget, line, onSave, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  const isFree = line.productId === null;
  const [isNew] = useState(!budget.lines.some(({ id }) => id === line.id));
  const [hasDescriptionField, setHasDescriptionField] = useState(isFree);
  const nextLineRef = useRef<NextLine>('none');
  const { form, submit, isDirty, isSubmitting } = useZodForm(
    lineSchema,
    toLineFormInput(line),
    values => onSave({ ...line, ...values }, nextLineRef.current),
  );

  function submitLine(nextLine: NextLine) {
    nextLineRef.current = nextLine;
    return submit();
  }

  const subtitle = joinCaption([
    line.supplierName,
    line.product &&
      t('budgets.line.listPrice', {
        price: formatMoney(line.product.listPrice),
        discount: formatPercent(line.product.discountPct),
      }),
  ]);

  return (
    <Sheet
      title={
        isFree
          ? t(isNew ? 'budgets.line.newTitle' : 'budgets.line.editTitle')
          : line.description
      }
      subtitle={subtitle}
      leading={!isFree && <LineThumbnail line={line} />}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {budget.kind === 'change_order' && (
        <FormChoiceField
          form={form}
          name="direction"
          label={t('budgets.line.direction')}
          options={[
            { value: 'add', label: t('budgets.line.add') },
            { value: 'deduct', label: t('budgets.line.deduct') },
          ]}
        />
      )}
      {hasDescriptionField && (
        <LineDescriptionField form={form} hasSuggestions={isFree && isNew} />
      )}
      <LinePriceFields form={form} hasUnitChoice={isFree} />
      <LineChapterField
        form={form}
        chapterNames={budget.lines.flatMap(({ chapter }) => chapter ?? [])}
      />
      <LineAmountSummary form={form} />
      <FormError form={form} />
      <View className="flex-row items-center gap-2">
        {isNew ? (
          <Button
            variant="secondary"
            label={t('budgets.line.saveAndAdd')}
            onPress={() => submitLine('blank')}
            className="flex-1"
          />
        ) : (
          <>
            <IconButton
              variant="outlined"
              icon={Trash}
              label={t('budgets.line.delete')}
              onPress={() => onDelete(line)}
            />
            <IconButton
              variant="outlined"
              icon={Copy}
              label={t('budgets.line.duplicate')}
              onPress={() => submitLine('copy')}
            />
          </>
        )}
        {!hasDescriptionField && (
          <IconButton
            variant="outlined"
            icon={Pencil}
            label={t('budgets.line.editDescription')}
            onPress={() => setHasDescriptionField(true)}
          />
        )}
        <Button
          label={t('budgets.line.save')}
          isLoading={isSubmitting}
          onPress={() => submitLine('none')}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
