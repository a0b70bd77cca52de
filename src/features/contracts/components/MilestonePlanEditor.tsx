import Big from 'big.js';
import Plus from 'lucide-react-native/icons/plus';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/shared/forms';
import { formatMoney } from '@/shared/i18n/format';
import { Button, Notice, RowGroup, SwitchRow } from '@/shared/ui';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { MAX_MILESTONE_COUNT } from '../domain/formSchemas';
import { COMMON_SPLITS } from '../domain/milestonePlan';
import {
  type PlanSource,
  useMilestonePlanForm,
} from '../hooks/useMilestonePlanForm';
import { PlanRowCard } from './PlanRowCard';

const MODES = ['amounts', 'percentages'] as const;
const SPLIT_OPTIONS = COMMON_SPLITS.map(split => ({
  value: split,
  label: split,
}));

function DifferenceNotice({ difference }: { difference: Big }) {
  const { t } = useTranslation();
  const amount = formatMoney(difference.abs().toFixed(2));
  if (difference.eq(0)) {
    return <Notice tone="success" message={t('contracts.plan.balanced')} />;
  }
  return difference.gt(0) ? (
    <Notice tone="warning" message={t('contracts.plan.short', { amount })} />
  ) : (
    <Notice tone="destructive" message={t('contracts.plan.over', { amount })} />
  );
}

export function MilestonePlanEditor({
  depositTotal,
  ...source
}: PlanSource & { depositTotal: string }) {
  const { t } = useTranslation();
  const editor = useMilestonePlanForm(source);
  const difference = Big(editor.plan.difference);
  const hasLockedRows = editor.fields.some(row => row.isLocked);

  return (
    <FormScreen
      controller={editor.controller}
      title={t(
        source.contract ? 'contracts.plan.edit' : 'contracts.plan.newContract',
      )}
      subtitle={t('contracts.plan.total', { total: formatMoney(source.total) })}
      submitLabel={t(
        source.contract ? 'contracts.plan.save' : 'contracts.plan.saveContract',
      )}
      footer={<DifferenceNotice difference={difference} />}
      isSubmitDisabled={!difference.eq(0)}
      needsConnection
    >
      <ChoiceField
        label={
          hasLockedRows
            ? t('contracts.plan.splitRest', {
                amount: formatMoney(editor.unlockedTotal),
              })
            : t('contracts.plan.split')
        }
        options={SPLIT_OPTIONS}
        value={editor.selectedSplit}
        onChange={editor.applySplit}
        isScrollable
      />
      <ChoiceField
        label={t('contracts.plan.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`contracts.plan.modes.${value}`),
        }))}
        value={editor.mode}
        onChange={editor.changeMode}
      />
      <View className="gap-3">
        {editor.fields.map((row, index) => (
          <PlanRowCard key={row.id} editor={editor} row={row} index={index} />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('contracts.plan.add')}
          isDisabled={editor.fields.length >= MAX_MILESTONE_COUNT}
          onPress={editor.addRow}
        />
      </View>
      {!source.contract && Big(depositTotal).gt(0) && (
        <RowGroup>
          <Controller
            control={editor.controller.form.control}
            name="shouldApplyDeposits"
            render={({ field }) => (
              <SwitchRow
                title={t('contracts.plan.applyDeposit', {
                  amount: formatMoney(depositTotal),
                })}
                caption={t('contracts.plan.applyDepositCaption')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
