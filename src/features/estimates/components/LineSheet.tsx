import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormChoiceField,
  FormDecimalField,
  FormSheet,
  FormTextField,
} from '@/shared/forms';
import { FormUnitField } from '@/shared/forms/FormUnitField';
import { formatUnit } from '@/shared/i18n/format';
import { Button, IconButton } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import type { Estimate, EstimateLine } from '../api';
import { findAdjacentIndex } from '../domain/lines';
import { type useLineEditor } from '../hooks/useLineEditor';
import { useLineForm } from '../hooks/useLineForm';

const MOVES = [
  { offset: -1, icon: ArrowUp, labelKey: 'estimates.line.moveUp' },
  { offset: 1, icon: ArrowDown, labelKey: 'estimates.line.moveDown' },
] as const;

type Props = {
  estimate: Estimate;
  editor: ReturnType<typeof useLineEditor>;
  /** The line to edit. The index after the last line adds one. */
  index: number;
  onClose: () => void;
};

function LineActions({
  estimate,
  editor,
  index,
  line,
  canMove,
  onClose,
}: Props & { line: EstimateLine; canMove: boolean }) {
  const { t } = useTranslation();
  const closeAfter = (edit: Promise<void>) => {
    onClose();
    edit.catch(showErrorToast);
  };
  return (
    <View className="flex-row gap-2">
      {MOVES.map(({ offset, icon, labelKey }) => {
        const otherIndex = findAdjacentIndex(estimate.lines, index, offset);
        return (
          <IconButton
            key={offset}
            icon={icon}
            variant="outlined"
            label={t(labelKey)}
            isDisabled={!canMove || otherIndex === undefined}
            onPress={() =>
              closeAfter(editor.swapLines(index, otherIndex ?? index))
            }
          />
        );
      })}
      <Button
        label={t('estimates.line.delete')}
        icon={Trash}
        variant="destructive"
        isCompact
        className="ml-auto"
        onPress={() => closeAfter(editor.deleteLine(index, line))}
      />
    </View>
  );
}

export function LineSheet(props: Props) {
  const { estimate, editor, index, onClose } = props;
  const { t } = useTranslation();
  const [line] = useState(estimate.lines[index]);
  const lastChapter = estimate.lines.at(-1)?.chapter ?? null;
  const controller = useLineForm(line, lastChapter, async savedLine => {
    await (line
      ? editor.updateLine(index, savedLine)
      : editor.addLines([savedLine]));
    onClose();
  });
  const { form } = controller;
  const [unit, basis] = useWatch({
    control: form.control,
    name: ['unit', 'basis'],
  });

  return (
    <FormSheet
      controller={controller}
      title={t(line ? 'estimates.line.edit' : 'estimates.line.new')}
      subtitle={line?.supplierName ?? undefined}
      submitLabel={t('estimates.line.save')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="description"
        label={t('estimates.line.description')}
        autoComplete="off"
        nextField="qty"
      />
      <FormChoiceField
        form={form}
        name="basis"
        label={t('estimates.line.basis')}
        options={[
          { value: 'perM2', label: t('estimates.line.scales') },
          { value: 'fixed', label: t('estimates.line.staysFixed') },
        ]}
      />
      <View className="flex-row gap-3">
        <FormDecimalField
          form={form}
          name="qty"
          label={t(
            basis === 'perM2'
              ? 'estimates.line.quantityPerM2'
              : 'estimates.line.quantity',
          )}
          suffix={formatUnit(unit)}
          nextField="unitPrice"
          className="flex-1"
        />
        <FormDecimalField
          form={form}
          name="unitPrice"
          label={t('estimates.line.unitPrice')}
          suffix="€"
          nextField="chapter"
          className="flex-1"
        />
      </View>
      {!line?.productId && (
        <FormUnitField
          form={form}
          name="unit"
          label={t('estimates.line.unit')}
        />
      )}
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="chapter"
          label={t('estimates.line.chapter')}
          placeholder={t('estimates.line.chapterPlaceholder')}
          autoComplete="off"
          isOptional
          nextField="unitCost"
          className="flex-1"
        />
        <FormDecimalField
          form={form}
          name="unitCost"
          label={t('estimates.line.unitCost')}
          suffix="€"
          isOptional
          className="flex-1"
        />
      </View>
      {line && (
        <LineActions {...props} line={line} canMove={!controller.isDirty} />
      )}
    </FormSheet>
  );
}
