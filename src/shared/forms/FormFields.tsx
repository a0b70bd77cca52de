/** The shared fields, bound to a form by name. */
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '@/shared/domain/decimalInput';
import { formatPhone } from '@/shared/domain/phone';
import { formatDecimalInput } from '@/shared/i18n/format';
import {
  ChipGroup,
  DateField,
  type DateFieldProps,
  Field,
  type FieldProps,
  IconButton,
  Notice,
  type Option,
  TextField,
  type TextFieldProps,
} from '@/shared/ui';
import type { Form } from './useZodForm';

type Binding<Input extends FieldValues, Output> = {
  form: Form<Input, Output>;
  name: Path<Input>;
};

type TextProps<Input extends FieldValues, Output> = Binding<Input, Output> &
  TextFieldProps & {
    /** The field that the return key moves to. */
    nextField?: Path<Input>;
    /** Rewrites the text when the field loses focus. */
    normalizeText?: (text: string) => string;
  };

function useField<Input extends FieldValues, Output>({
  form,
  name,
}: Binding<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, error: fieldState.error?.message };
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextField,
  normalizeText,
  ...props
}: TextProps<Input, Output>) {
  const { ref, value, error, onChange, onBlur } = useField({ form, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={() => {
        if (normalizeText) {
          onChange(normalizeText(value));
        }
        onBlur();
      }}
      enterKeyHint={props.multiline ? undefined : nextField ? 'next' : 'done'}
      submitBehavior={nextField && 'submit'}
      onSubmitEditing={nextField && (() => form.setFocus(nextField))}
      {...props}
    />
  );
}

function normalizeDecimal(text: string): string {
  const value = parseDecimal(text);
  return value === null ? text : formatDecimalInput(value);
}

/** Takes a comma or a point, and shows the parsed value on blur. */
export function FormDecimalField<Input extends FieldValues, Output>(
  props: TextProps<Input, Output>,
) {
  return (
    <FormTextField
      inputMode="decimal"
      selectTextOnFocus
      normalizeText={normalizeDecimal}
      {...props}
    />
  );
}

export function FormEmailField<Input extends FieldValues, Output>(
  props: TextProps<Input, Output>,
) {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPhoneField<Input extends FieldValues, Output>(
  props: TextProps<Input, Output>,
) {
  return (
    <FormTextField
      inputMode="tel"
      autoComplete="tel"
      normalizeText={formatPhone}
      {...props}
    />
  );
}

export function FormPasswordField<Input extends FieldValues, Output>(
  props: TextProps<Input, Output> & {
    autoComplete: 'current-password' | 'new-password';
  },
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          variant="subtle"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Binding<Input, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { value, error, onChange } = useField({ form, name });
  return <DateField {...{ value, error, onChange }} {...props} />;
}

export function FormChoiceField<Input extends FieldValues, Output>({
  form,
  name,
  options,
  ...props
}: Binding<Input, Output> & FieldProps & { options: Option<string>[] }) {
  const { value, error, onChange } = useField({ form, name });
  return (
    <Field error={error} {...props}>
      <ChipGroup label={props.label} {...{ options, value, onChange }} />
    </Field>
  );
}

/** The failure of a submit that belongs to no field. */
export function FormError<Input extends FieldValues, Output>({
  form,
}: Pick<Binding<Input, Output>, 'form'>) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="destructive" message={message} /> : null;
}
