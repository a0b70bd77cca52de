import { z } from 'zod';
import { createRequiredTextSchema, positiveMoneySchema } from '@/shared/forms';

export const MAX_MILESTONE_COUNT = 100;
export const PAYMENT_METHODS = ['transfer', 'card', 'cash', 'other'] as const;

export const planSchema = z.object({
  mode: z.enum(['amounts', 'percentages']),
  rows: z.array(
    z.object({
      milestoneId: z.string().nullable(),
      title: createRequiredTextSchema(),
      value: positiveMoneySchema,
      isLocked: z.boolean(),
    }),
  ),
  shouldApplyDeposits: z.boolean(),
});

export type PlanValues = z.input<typeof planSchema>;

export const paymentSchema = z.object({
  milestoneId: z.string(),
  amount: positiveMoneySchema,
  date: z.string(),
  method: z.enum(PAYMENT_METHODS),
});

export const disputeSchema = z.object({
  reason: createRequiredTextSchema(1000),
});

export const mandateSchema = z.object({
  holderName: createRequiredTextSchema(),
  iban: createRequiredTextSchema(48),
});
