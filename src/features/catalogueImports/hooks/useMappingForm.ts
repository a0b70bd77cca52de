import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import {
  allowEmpty,
  createRequiredTextSchema,
  useZodForm,
} from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { invalidateTopics } from '@/shared/infrastructure/query';
import {
  analyzeImport,
  type CatalogueImport,
  type ImportInspection,
  type ImportOptions,
} from '../api';
import { type ColumnFields, REQUIRED_FIELDS } from '../domain/columnFields';

const mappingSchema = z.object({
  columnFields: z.custom<ColumnFields>(),
  defaultSupplier: allowEmpty(createRequiredTextSchema()),
  defaultCategory: allowEmpty(createRequiredTextSchema()),
  defaultUnit: z.custom<ImportOptions['defaultUnit']>(),
  decimalMark: z.custom<ImportOptions['decimalMark']>(),
  discountScale: z.custom<ImportOptions['discountScale']>(),
});

function createMappingSchema(inspection: ImportInspection) {
  return mappingSchema.superRefine((values, context) => {
    const { columnFields } = values;
    const isNeeded = {
      defaultSupplier: !columnFields.includes('supplier'),
      defaultCategory: !columnFields.includes('category'),
      defaultUnit: !columnFields.includes('unit'),
      decimalMark: inspection.decimalMarkDoubt !== null,
      discountScale: inspection.discountScaleDoubt !== null,
    };
    const addIssue = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });

    for (const name of Object.keys(isNeeded) as (keyof typeof isNeeded)[]) {
      if (isNeeded[name] && !values[name]) {
        addIssue(name, i18n.t('common.validation.required'));
      }
    }
    const fields = REQUIRED_FIELDS.filter(
      field => !columnFields.includes(field),
    )
      .map(field => i18n.t(`catalogueImports.fields.${field}`))
      .join(', ');
    if (fields) {
      const message = i18n.t('catalogueImports.mapping.unmapped', { fields });
      addIssue('columnFields', message);
    }
  });
}

export function useMappingForm(
  { id, options }: CatalogueImport,
  inspection: ImportInspection,
) {
  const queryClient = useQueryClient();
  const { isFullList, ...answers } = options;
  const defaultValues = {
    ...answers,
    columnFields: inspection.columns.map(column => column.field),
    defaultSupplier: answers.defaultSupplier ?? '',
    defaultCategory: answers.defaultCategory ?? '',
  };

  return useZodForm(
    createMappingSchema(inspection),
    defaultValues,
    async values => {
      await analyzeImport(id, { ...values, isFullList });
      await invalidateTopics(queryClient, ['catalogueImports']);
    },
  );
}

export type MappingForm = ReturnType<typeof useMappingForm>['form'];
