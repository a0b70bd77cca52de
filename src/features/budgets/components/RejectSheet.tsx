import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PARAGRAPH_MAX_LENGTH } from '@/shared/domain/lines';
import {
  createRequiredTextSchema,
  FormSheet,
  FormTextField,
  useZodForm,
} from '@/shared/forms';
import { showToast } from '@/shared/ui';
import { rejectBudget } from '../api';
import type { PortalBudget } from '../domain/types';
import { getBudgetName } from '../labels';

const rejectionSchema = z.object({
  reason: createRequiredTextSchema(PARAGRAPH_MAX_LENGTH),
});

export function RejectSheet({
  budget,
  onClose,
}: {
  budget: PortalBudget;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const rejection = useMutation({
    mutationFn: (body: { reason: string }) => rejectBudget(budget.id, body),
    meta: { changes: 'budgets' },
    // The form shows the failure.
    onError: undefined,
    onSuccess: () => {
      showToast(t('budgets.answer.rejected', { company: budget.companyName }));
      onClose();
    },
  });
  const controller = useZodForm(rejectionSchema, { reason: '' }, values =>
    rejection.mutateAsync(values),
  );
  return (
    <FormSheet
      needsConnection
      controller={controller}
      title={t('budgets.answer.rejectTitle', { name: getBudgetName(budget) })}
      subtitle={t('budgets.answer.rejectSubtitle', {
        company: budget.companyName,
      })}
      submitLabel={t('budgets.answer.confirmReject')}
      onClose={onClose}
    >
      <FormTextField
        multiline
        form={controller.form}
        name="reason"
        label={t('budgets.answer.reason')}
        placeholder={t('budgets.answer.reasonPlaceholder')}
      />
    </FormSheet>
  );
}
