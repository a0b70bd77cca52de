import { usePreventRemove } from '@react-navigation/native';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoiceField, SubmitButton } from '@/shared/forms';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Notice,
  ScrollContent,
  SectionTitle,
  useConfirmDiscard,
} from '@/shared/ui';
import type { CatalogueImport, ImportInspection } from '../api';
import { type MappingForm, useMappingForm } from '../hooks/useMappingForm';
import { ColumnMapping } from './ColumnMapping';
import { DefaultFields } from './DefaultFields';
import { ImportSteps } from './ImportSteps';

const DECIMAL_MARKS = ['comma', 'point'] as const;
const DISCOUNT_SCALES = ['fraction', 'percent'] as const;

type QuestionsProps = { form: MappingForm; inspection: ImportInspection };

function NumberQuestions({ form, inspection }: QuestionsProps) {
  const { t } = useTranslation();
  const { decimalMarkDoubt, discountScaleDoubt } = inspection;
  return (
    <>
      {decimalMarkDoubt !== null && (
        <FormChoiceField
          form={form}
          name="decimalMark"
          label={t('catalogueImports.decimalMark.question', {
            example: decimalMarkDoubt,
          })}
          options={DECIMAL_MARKS.map(value => ({
            value,
            label: t(`catalogueImports.decimalMark.${value}`),
          }))}
        />
      )}
      {discountScaleDoubt !== null && (
        <FormChoiceField
          form={form}
          name="discountScale"
          label={t('catalogueImports.discountScale.question', {
            example: discountScaleDoubt,
          })}
          options={DISCOUNT_SCALES.map(value => ({
            value,
            label: t(`catalogueImports.discountScale.${value}`),
          }))}
        />
      )}
    </>
  );
}

type Props = { job: CatalogueImport; inspection: ImportInspection };

export function MappingStep({ job, inspection }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const controller = useMappingForm(job, inspection);
  const { form } = controller;
  const { field } = useController({
    control: form.control,
    name: 'columnFields',
  });
  const { root, ...fieldErrors } = useFormState({
    control: form.control,
  }).errors;
  const hasFieldErrors = !root && Object.keys(fieldErrors).length > 0;

  usePreventRemove(controller.isDirty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <>
      <ScrollContent>
        <ImportSteps step="columns" />
        {inspection.contestedFields.map(name => (
          <Notice
            key={name}
            tone="warning"
            message={t('catalogueImports.mapping.contested', {
              field: t(`catalogueImports.fields.${name}`),
            })}
          />
        ))}
        <NumberQuestions form={form} inspection={inspection} />
        <SectionTitle title={t('catalogueImports.mapping.columns')} />
        <ColumnMapping
          columns={inspection.columns}
          fields={field.value}
          onChange={field.onChange}
        />
        <DefaultFields form={form} />
      </ScrollContent>
      <BottomBar>
        {hasFieldErrors && (
          <Notice
            tone="destructive"
            message={
              fieldErrors.columnFields?.message ??
              t('catalogueImports.mapping.incomplete')
            }
          />
        )}
        <SubmitButton
          controller={controller}
          submitLabel={t('catalogueImports.mapping.submit')}
          needsConnection
        />
      </BottomBar>
    </>
  );
}
