import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  className?: string;
};

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-center justify-between gap-2">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        {isOptional && <Text variant="caption">{t('common.optional')}</Text>}
      </View>
      {children}
      {error ? (
        <Text variant="caption" color="destructive" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

export function getInputBoxClasses(hasError: boolean, isFocused = false) {
  return clsx(
    'min-h-12 flex-row items-center rounded-xl border bg-card',
    hasError && 'border-destructive',
    !hasError && (isFocused ? 'border-link' : 'border-border'),
  );
}

type PickerFieldProps = FieldProps & {
  value: string | undefined;
  icon: IconComponent;
  onPress: () => void;
};

/** A field that opens a picker. */
export function PickerField({
  value,
  icon,
  onPress,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = value ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        className={clsx(
          getInputBoxClasses(!!field.error),
          'gap-2 px-3.5 active:opacity-70',
        )}
      >
        <Text
          variant="label"
          weight="regular"
          color={value ? 'foreground' : 'muted-foreground'}
          numberOfLines={1}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon icon={icon} color="muted-foreground" size={18} />
      </Pressable>
    </Field>
  );
}
