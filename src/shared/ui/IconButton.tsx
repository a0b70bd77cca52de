import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  plain: { surface: '', color: 'foreground' },
  subtle: { surface: '', color: 'muted-foreground' },
  primary: { surface: 'bg-primary', color: 'on-primary' },
  tinted: { surface: 'bg-info-fill', color: 'info' },
  outlined: { surface: 'border border-border bg-card', color: 'foreground' },
} as const;

type Props = PropsWithChildren<{
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}>;

/** `children` are drawn over the icon, for a badge. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  className,
  children,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-xl active:opacity-60',
        isDisabled && 'opacity-40',
        VARIANTS[variant].surface,
        className,
      )}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} size={22} />
      {children}
    </Pressable>
  );
}
