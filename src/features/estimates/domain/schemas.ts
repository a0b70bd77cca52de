import Big from 'big.js';
import { z } from 'zod';
import { PARAGRAPH_MAX_LENGTH } from '@/shared/domain/lines';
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
  description: createRequiredTextSchema(PARAGRAPH_MAX_LENGTH),
  chapter: allowEmpty(createRequiredTextSchema()),
  unit: unitSchema,
  basis: z.enum(['perM2', 'fixed']),
  qty: positiveQuantitySchema,
  unitPrice: moneySchema,
  unitCost: allowEmpty(moneySchema),
});
