import EyeOff from 'lucide-react-native/icons/eye-off';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateLineAmounts } from '@/shared/domain/arithmetic';
import { type Form, FormDecimalField, FormTextField } from '@/shared/forms';
import { FormUnitField } from '@/shared/forms/FormUnitField';
import { formatMoney, formatUnit } from '@/shared/i18n/format';
import { Icon } from '@/shared/ui';
import { AmountSummary } from '@/shared/ui/AmountSummary';
import {
  lineAmountsSchema,
  type LineFormInput,
  type LineFormOutput,
} from '../domain/lineForm';
import { PresetField } from './PresetField';
import { VatField } from './VatField';

const COMMON_CHAPTERS = [
  'demolition',
  'masonry',
  'plumbing',
  'electrical',
  'tiling',
  'carpentry',
  'painting',
] as const;

type FormProps = { form: Form<LineFormInput, LineFormOutput> };

export function LinePriceFields({
  form,
  hasUnitChoice,
}: FormProps & { hasUnitChoice: boolean }) {
  const { t } = useTranslation();
  const unit = useWatch({ control: form.control, name: 'unit' });
  const column = { form, className: 'flex-1' };
  return (
    <>
      <View className="flex-row gap-3">
        <FormDecimalField
          {...column}
          name="qty"
          nextField="unitPrice"
          label={t('budgets.line.qty')}
          suffix={formatUnit(unit)}
        />
        <FormDecimalField
          {...column}
          name="unitPrice"
          nextField="discountPct"
          label={t('budgets.line.unitPrice')}
          suffix="€"
        />
      </View>
      {hasUnitChoice && (
        <FormUnitField form={form} name="unit" label={t('budgets.line.unit')} />
      )}
      <View className="flex-row gap-3">
        <FormDecimalField
          {...column}
          name="discountPct"
          nextField="unitCost"
          label={t('budgets.line.discount')}
          suffix="%"
        />
        <FormDecimalField
          {...column}
          name="unitCost"
          label={t('budgets.line.unitCost')}
          placeholder={t('common.optional')}
          trailing={
            <View className="pr-3.5">
              <Icon icon={EyeOff} color="muted-foreground" size={16} />
            </View>
          }
        />
      </View>
      <VatField form={form} />
    </>
  );
}

export function LineChapterField({
  form,
  chapterNames,
}: FormProps & { chapterNames: string[] }) {
  const { t } = useTranslation();
  const chapter = useWatch({ control: form.control, name: 'chapter' });
  const commonNames = COMMON_CHAPTERS.map(key =>
    t(`budgets.commonChapters.${key}`),
  );
  // The line's own chapter leads the presets, so that it shows without scrolling.
  const initialName = form.formState.defaultValues?.chapter ?? '';
  const names = [
    ...new Set([initialName, ...chapterNames, ...commonNames, '']),
  ];
  return (
    <PresetField
      label={t('budgets.line.chapter')}
      presets={names.map(value => ({
        value,
        label: value || t('budgets.line.noChapter'),
      }))}
      customLabel={t('budgets.line.newChapter')}
      isCustomFirst
      value={chapter}
      onChange={value => form.setValue('chapter', value, { shouldDirty: true })}
    >
      <FormTextField
        form={form}
        name="chapter"
        label={t('budgets.chapter.name')}
      />
    </PresetField>
  );
}

export function LineAmountSummary({ form }: FormProps) {
  const { t } = useTranslation();
  const { data: line } = lineAmountsSchema.safeParse(
    useWatch({ control: form.control }),
  );
  const amounts = line && calculateLineAmounts(line);
  return (
    <AmountSummary
      label={
        amounts
          ? t('budgets.line.breakdown', {
              net: formatMoney(amounts.net),
              vat: formatMoney(amounts.vat),
            })
          : t('budgets.line.total')
      }
      amount={amounts?.total ?? null}
    />
  );
}
