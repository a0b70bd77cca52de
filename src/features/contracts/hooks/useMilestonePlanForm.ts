import Big from 'big.js';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/shared/forms';
import { formatDecimalInput } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { type Contract, createContract, replaceMilestones } from '../api';
import { planSchema, type PlanValues } from '../domain/formSchemas';
import {
  calculatePlan,
  calculateUnlockedTotal,
  type PlanMode,
  type PlanRow,
} from '../domain/milestonePlan';
import { useContractSubmit } from './useContractMutation';

export type PlanSource = {
  projectId: string;
  total: string;
  contract: Contract | null;
};

function createRow(title: string, value: string): PlanRow {
  return {
    milestoneId: null,
    title,
    value: formatDecimalInput(value),
    isLocked: false,
  };
}

function listContractRows(contract: Contract): PlanRow[] {
  // The server keeps a milestone that a deduction reduced to 0, without its being listed.
  return contract.milestones
    .filter(({ amount }) => Big(amount).gt(0))
    .map(({ id, title, amount, isEditable }) => ({
      ...createRow(title, amount),
      milestoneId: id,
      isLocked: !isEditable,
    }));
}

function savePlan(
  { projectId, total, contract }: PlanSource,
  values: PlanValues,
) {
  const { amounts } = calculatePlan(total, values.mode, values.rows);
  const milestones = values.rows.map((row, index) => ({
    id: row.milestoneId,
    title: row.title,
    amount: amounts[index] ?? '0',
  }));
  return contract
    ? replaceMilestones(projectId, { milestones })
    : createContract(projectId, {
        milestones,
        shouldApplyDeposits: values.shouldApplyDeposits,
      });
}

export function useMilestonePlanForm(source: PlanSource) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { total, contract } = source;

  function getDefaultTitle(index: number, count: number) {
    if (index === count - 1) {
      return t('contracts.plan.lastTitle');
    }
    return index === 0
      ? t('contracts.plan.firstTitle')
      : t('contracts.plan.middleTitle', { number: index });
  }

  const save = useContractSubmit(
    (values: PlanValues) => savePlan(source, values),
    t(contract ? 'contracts.plan.saved' : 'contracts.plan.created'),
  );
  const controller = useZodForm<PlanValues, PlanValues>(
    planSchema,
    {
      mode: 'amounts',
      rows: contract
        ? listContractRows(contract)
        : [0, 1].map(index => createRow(getDefaultTitle(index, 2), '')),
      shouldApplyDeposits: true,
    },
    async values => {
      await save(values);
      navigation.goBack();
    },
  );
  const { control, setValue } = controller.form;
  const rowArray = useFieldArray({ control, name: 'rows' });
  const [mode, rows] = useWatch({ control, name: ['mode', 'rows'] });
  const plan = calculatePlan(total, mode, rows);

  function changeMode(nextMode: PlanMode) {
    const values = plan[nextMode];
    setValue('mode', nextMode);
    rowArray.replace(
      rows.map((row, index) =>
        row.isLocked || row.value === ''
          ? row
          : { ...row, value: formatDecimalInput(values[index] ?? '') },
      ),
    );
  }

  /** Keeps the titles of the unlocked rows if there are as many as `split` has parts. */
  function applySplit(split: string) {
    const percentages = split.split('/');
    const unlockedRows = rows.filter(row => !row.isLocked);
    const keptRows =
      unlockedRows.length === percentages.length ? unlockedRows : [];
    const lockedRows = rows.filter(row => row.isLocked);
    const rowCount = lockedRows.length + percentages.length;
    setValue('mode', 'percentages');
    rowArray.replace([
      ...lockedRows,
      ...percentages.map((percentage, index) => ({
        ...(keptRows[index] ??
          createRow(getDefaultTitle(lockedRows.length + index, rowCount), '')),
        value: percentage,
      })),
    ]);
  }

  /** The new row starts with whatever is left to assign. */
  function addRow() {
    const remainderRow = createRow('', plan.difference);
    const amountRows = rows.map((row, index) => ({
      ...row,
      value: plan.amounts[index] ?? '',
    }));
    const remainder = calculatePlan(total, 'amounts', [
      ...amountRows,
      remainderRow,
    ])[mode].pop();
    const value = Big(plan.difference).gt(0) && remainder ? remainder : '';
    rowArray.append(createRow('', value));
  }

  return {
    controller,
    mode,
    plan,
    fields: rowArray.fields,
    unlockedTotal: calculateUnlockedTotal(total, rows),
    selectedSplit:
      mode === 'percentages'
        ? rows
            .filter(row => !row.isLocked)
            .map(row => Number(row.value))
            .join('/')
        : '',
    changeMode,
    applySplit,
    addRow,
    removeRow: rowArray.remove,
    moveRowUp: (index: number) => rowArray.swap(index, index - 1),
  };
}

export type MilestonePlanForm = ReturnType<typeof useMilestonePlanForm>;
