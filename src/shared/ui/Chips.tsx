import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  trailingIcon?: IconComponent;
  role?: 'button' | 'radio';
};

export function Chip({
  label,
  isSelected,
  onPress,
  trailingIcon,
  role = 'button',
}: ChipProps) {
  const color = isSelected ? 'on-primary' : 'muted-foreground';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls to the screen's edges from inside the gutter. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

export type Option<Value> = { value: Value; label: string };

type ChipGroupProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Scrolls on one line instead of wrapping. */
  isScrollable?: boolean;
};

/** A single choice. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-x-2', !isScrollable && 'flex-wrap')}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? <ChipScroller>{group}</ChipScroller> : group;
}
