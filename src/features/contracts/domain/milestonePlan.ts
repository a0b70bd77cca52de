/** The arithmetic of the milestone editor. */
import Big from 'big.js';
import {
  roundMoney,
  subtractMoney,
  sumMoney,
} from '@/shared/domain/arithmetic';
import { parseDecimal } from '@/shared/domain/decimalInput';

export type PlanMode = 'amounts' | 'percentages';

export type PlanRow = {
  milestoneId: string | null;
  title: string;
  /** As typed: an amount, or a percentage. A locked row always holds its amount. */
  value: string;
  isLocked: boolean;
};

export const COMMON_SPLITS = [
  '30/40/30',
  '50/50',
  '40/40/20',
  '25/25/25/25',
  '100',
];

/** If `weights` sum to `weightTotal`, the last share takes the rounding remainder. */
function allocateShares(
  total: string,
  weights: string[],
  weightTotal: string,
): string[] {
  const shares = weights.map(weight =>
    roundMoney(
      Big(weightTotal).eq(0) ? 0 : Big(total).times(weight).div(weightTotal),
    ),
  );
  if (shares.length === 0 || !Big(sumMoney(weights)).eq(weightTotal)) {
    return shares;
  }
  const leadingShares = shares.slice(0, -1);
  return [...leadingShares, subtractMoney(total, sumMoney(leadingShares))];
}

function readValue(row: PlanRow): string {
  return parseDecimal(row.value) ?? '0';
}

/** Gives one value for each row, passing those of the unlocked rows through `convert`. */
function convertUnlockedValues(
  rows: PlanRow[],
  convert: (values: string[]) => string[],
) {
  const unlockedRows = rows.filter(row => !row.isLocked);
  const converted = convert(unlockedRows.map(readValue));
  return rows.map(
    row => converted[unlockedRows.indexOf(row)] ?? readValue(row),
  );
}

/** The part of `total` that the percentages share. */
export function calculateUnlockedTotal(total: string, rows: PlanRow[]): string {
  return subtractMoney(
    total,
    sumMoney(rows.filter(row => row.isLocked).map(readValue)),
  );
}

export function calculatePlan(total: string, mode: PlanMode, rows: PlanRow[]) {
  const unlockedTotal = calculateUnlockedTotal(total, rows);
  const [amounts, percentages] =
    mode === 'amounts'
      ? [
          rows.map(row => roundMoney(readValue(row))),
          convertUnlockedValues(rows, values =>
            allocateShares('100', values, unlockedTotal),
          ),
        ]
      : [
          convertUnlockedValues(rows, values =>
            allocateShares(unlockedTotal, values, '100'),
          ),
          rows.map(readValue),
        ];
  return {
    amounts,
    percentages,
    /** Positive while the milestones fall short of `total`. */
    difference: subtractMoney(total, sumMoney(amounts)),
  };
}
