import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Product } from '@/features/catalogue';
import { useCompany } from '@/features/companies';
import type { Project } from '@/features/projects';
import {
  FormDecimalField,
  FormError,
  positiveQuantitySchema,
  useZodForm,
} from '@/shared/forms';
import { formatUnit } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Button, QueryView, RowsSkeleton, Sheet, showToast } from '@/shared/ui';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { getSendableKind } from '../domain/drafts';
import { appendLines } from '../domain/lineEdits';
import { createProductLine, getDefaultVatPct } from '../domain/newLines';
import type { BudgetLine } from '../domain/types';
import { useBudget, useBudgets } from '../hooks/useBudgets';
import { useDraftWriter } from '../hooks/useDraftWriter';
import { useStartDraft } from '../hooks/useStartDraft';
import { getBudgetName } from '../labels';

const NEW_DRAFT = 'new';
const quantitySchema = z.object({ qty: positiveQuantitySchema });

type QuantityFormProps = {
  product: Product;
  existingLines: BudgetLine[];
  onAdd: (line: BudgetLine) => unknown;
};

function QuantityForm({ product, existingLines, onAdd }: QuantityFormProps) {
  const { t } = useTranslation();
  const vatPct = getDefaultVatPct(
    existingLines,
    useCompany().data?.defaultVatPct,
  );
  const { form, submit, isSubmitting } = useZodForm(
    quantitySchema,
    { qty: '1' },
    ({ qty }) =>
      onAdd(createProductLine(product, qty, { chapter: null, vatPct })),
  );
  return (
    <>
      <FormDecimalField
        form={form}
        name="qty"
        label={t('budgets.line.qty')}
        suffix={formatUnit(product.unit)}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button
        label={t('budgets.addProduct.title')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

function ExistingDraftForm({
  product,
  budgetId,
}: {
  product: Product;
  budgetId: string;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saveLines } = useDraftWriter(budgetId);
  return (
    <QueryView
      isInline
      query={useBudget(budgetId)}
      skeleton={<RowsSkeleton count={2} />}
    >
      {budget => (
        <QuantityForm
          product={product}
          existingLines={budget.lines}
          onAdd={async line => {
            await saveLines(lines => appendLines(lines, [line]));
            showToast(
              t('budgets.addProduct.added', { name: getBudgetName(budget) }),
            );
            navigation.replace('Budget', {
              projectId: budget.projectId,
              budgetId,
            });
          }}
        />
      )}
    </QueryView>
  );
}

type Props = { product: Product; project: Project; onClose: () => void };

/** Asks for the draft and the quantity, adds the product, and opens that draft. */
export function AddToBudgetSheet({ product, project, onClose }: Props) {
  const { t } = useTranslation();
  const query = useBudgets(project.id);
  const startDraft = useStartDraft(project.id, 'replace');
  const [choice, setChoice] = useState<string>();

  const kind = getSendableKind(query.data ?? []);
  const drafts =
    query.data?.filter(
      budget => budget.state === 'draft' && budget.kind === kind,
    ) ?? [];
  const options = drafts.map(draft => ({
    value: draft.id,
    label: getBudgetName(draft),
  }));
  if (kind === 'budget' || drafts.length === 0) {
    options.push({
      value: NEW_DRAFT,
      label: t(`budgets.addProduct.newDraft.${kind}`),
    });
  }
  const draftId = choice ?? drafts[0]?.id ?? NEW_DRAFT;

  return (
    <Sheet title={project.name} subtitle={product.name} onClose={onClose}>
      <QueryView isInline query={query} skeleton={<RowsSkeleton count={3} />}>
        {() => (
          <>
            <ChoiceField
              label={t('budgets.addProduct.draft')}
              options={options}
              value={draftId}
              onChange={setChoice}
            />
            {draftId === NEW_DRAFT ? (
              <QuantityForm
                product={product}
                existingLines={[]}
                onAdd={line => startDraft.mutateAsync({ kind, lines: [line] })}
              />
            ) : (
              <ExistingDraftForm product={product} budgetId={draftId} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
