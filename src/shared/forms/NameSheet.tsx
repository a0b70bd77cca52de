import { z } from 'zod';
import { createRequiredTextSchema } from './fieldSchemas';
import { FormTextField } from './FormFields';
import { FormSheet } from './FormLayouts';
import { useZodForm } from './useZodForm';

const nameSchema = z.object({ name: createRequiredTextSchema() });

type Props = {
  title: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  initialName?: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for one name. */
export function NameSheet({
  label,
  placeholder,
  initialName = '',
  onSubmit,
  ...sheetProps
}: Props) {
  const controller = useZodForm(
    nameSchema,
    { name: initialName },
    async ({ name }) => {
      await onSubmit(name);
      sheetProps.onClose();
    },
  );
  return (
    <FormSheet controller={controller} {...sheetProps}>
      <FormTextField
        form={controller.form}
        name="name"
        label={label}
        placeholder={placeholder}
        autoComplete="off"
        onSubmitEditing={controller.submit}
      />
    </FormSheet>
  );
}
