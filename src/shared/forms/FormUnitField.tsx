import { type FieldValues, type Path, useController } from 'react-hook-form';
import { z } from 'zod';
import { formatUnit } from '@/shared/i18n/format';
import { ChipGroup } from '@/shared/ui';
import type { Form } from './useZodForm';

export const unitSchema = z.enum([
  'ud',
  'm2',
  'ml',
  'h',
  'pa',
  'kg',
  'm3',
  'l',
  't',
]);

type Props<Input extends FieldValues, Output> = {
  form: Form<Input, Output>;
  name: Path<Input>;
  /** Read by screen readers. */
  label: string;
};

/** One scrolling line of units, for below a quantity field. */
export function FormUnitField<Input extends FieldValues, Output>({
  form,
  name,
  label,
}: Props<Input, Output>) {
  const { value, onChange } = useController({
    control: form.control,
    name,
  }).field;
  const options = unitSchema.options.map(unit => ({
    value: unit,
    label: formatUnit(unit),
  }));
  return <ChipGroup isScrollable {...{ label, options, value, onChange }} />;
}
