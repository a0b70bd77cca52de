import Big from 'big.js';
import { z } from 'zod';
import {
  allowEmpty,
  createDecimalSchema,
  createRequiredTextSchema,
  moneySchema,
  positiveQuantitySchema,
  QUANTITY_LIMITS,
} from '@/shared/forms';
import { unitSchema } from '@/shared/forms/FormUnitField';
import { i18n } from '@/shared/i18n';
import type { EstimateLine } from '../api';
import { getQuantityAt } from './scaling';

export const MAX_LINE_COUNT = 1000;
const DESCRIPTION_MAX_LENGTH = 1000;

export const areaSchema = createDecimalSchema({
  decimalPlaces: 2,
  max: '10000',
});

/** Also refuses an area at which a quantity of `lines` would not fit in a budget. */
export function createAreaSchema(lines: EstimateLine[]) {
  return areaSchema.refine(
    area =>
      lines.every(line =>
        Big(getQuantityAt(line, area)).lte(QUANTITY_LIMITS.max),
      ),
    { error: () => i18n.t('estimates.apply.areaTooLarge') },
  );
}

export const lineSchema = z.object({
  description: createRequiredTextSchema(DESCRIPTION_MAX_LENGTH),
  chapter: allowEmpty(createRequiredTextSchema()),
  unit: unitSchema,
  basis: z.enum(['perM2', 'fixed']),
  qty: positiveQuantitySchema,
  unitPrice: moneySchema,
  unitCost: allowEmpty(moneySchema),
});
