import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormDecimalField, FormTextField } from '@/shared/forms';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { Card, IconButton, Row, Text } from '@/shared/ui';
import type { PlanRow } from '../domain/milestonePlan';
import type { MilestonePlanForm } from '../hooks/useMilestonePlanForm';

type Props = { editor: MilestonePlanForm; row: PlanRow; index: number };

export function PlanRowCard({ editor, row, index }: Props) {
  const { t } = useTranslation();
  const { form } = editor.controller;
  const number = index + 1;
  const amount = formatMoney(editor.plan.amounts[index] ?? null);
  const isAmount = editor.mode === 'amounts';

  if (row.isLocked) {
    return (
      <Card isFlush>
        <Row
          icon={Lock}
          tone="neutral"
          title={row.title}
          caption={`${amount} · ${t('contracts.plan.locked')}`}
        />
      </Card>
    );
  }
  const valueLabel = t(
    isAmount ? 'contracts.plan.amount' : 'contracts.plan.percentage',
  );
  return (
    <Card isFlush className="px-4 pb-4 pt-1">
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="overline" className="flex-1">
          {t('contracts.plan.rowTitle', { number })} ·{' '}
          {isAmount
            ? formatPercent(editor.plan.percentages[index] ?? 0)
            : amount}
        </Text>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            variant="subtle"
            label={t('contracts.plan.moveUp', { number })}
            onPress={() => editor.moveRowUp(index)}
          />
        )}
        <IconButton
          icon={Trash}
          variant="subtle"
          label={t('contracts.plan.remove', { number })}
          isDisabled={editor.fields.length === 1}
          onPress={() => editor.removeRow(index)}
        />
      </View>
      <View className="flex-row gap-2">
        <FormTextField
          form={form}
          name={`rows.${index}.title`}
          nextField={`rows.${index}.value`}
          label={t('contracts.plan.title')}
          aria-label={`${t('contracts.plan.title')} ${number}`}
          placeholder={t('contracts.plan.titlePlaceholder')}
          className="flex-[5]"
        />
        <FormDecimalField
          form={form}
          name={`rows.${index}.value`}
          label={valueLabel}
          aria-label={`${valueLabel} ${number}`}
          suffix={isAmount ? '€' : '%'}
          className="flex-[4]"
        />
      </View>
    </Card>
  );
}
