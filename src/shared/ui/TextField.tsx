import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export type TextFieldProps = FieldProps &
  InputProps & {
    /** A unit, such as `€` or `m²`. */
    suffix?: string;
  };

/** For a field of a react-hook-form form, use `FormTextField`. */
export function TextField({
  label,
  hint,
  error,
  isOptional,
  className,
  suffix,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field {...{ label, hint, error, isOptional, className }}>
      <Input
        aria-label={label}
        hasError={!!error}
        trailing={
          !!suffix && (
            <Text color="muted-foreground" className="pr-3.5">
              {suffix}
            </Text>
          )
        }
        {...inputProps}
      />
    </Field>
  );
}
