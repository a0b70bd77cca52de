import Big from 'big.js';
import type { z } from 'zod';
import { FREE_LINE_FIELDS } from '@/shared/domain/lines';
import { useZodForm } from '@/shared/forms';
import { formatDecimalInput } from '@/shared/i18n/format';
import type { EstimateLine } from '../api';
import { lineSchema } from '../domain/schemas';

function toLineInput(line: EstimateLine): z.input<typeof lineSchema> {
  return {
    description: line.description,
    chapter: line.chapter ?? '',
    unit: line.unit,
    basis: line.fixedQty === null ? 'perM2' : 'fixed',
    qty: formatDecimalInput(Big(line.fixedQty ?? line.qtyPerM2 ?? 0).toFixed()),
    unitPrice: formatDecimalInput(line.unitPrice),
    unitCost: formatDecimalInput(line.unitCost ?? ''),
  };
}

/** Edits `line`, or creates a free line in `chapter` if it is undefined. */
export function useLineForm(
  line: EstimateLine | undefined,
  chapter: string | null,
  onSave: (line: EstimateLine) => Promise<void>,
) {
  const blankInput = {
    description: '',
    chapter: chapter ?? '',
    unit: 'm2',
    basis: 'perM2',
    qty: '1',
    unitPrice: '',
    unitCost: '',
  } as const;

  return useZodForm(
    lineSchema,
    line ? toLineInput(line) : blankInput,
    ({ basis, qty, ...values }) =>
      onSave({
        ...FREE_LINE_FIELDS,
        ...line,
        ...values,
        qtyPerM2: basis === 'perM2' ? qty : null,
        fixedQty: basis === 'fixed' ? qty : null,
      }),
  );
}
