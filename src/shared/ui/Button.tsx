import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsOnline } from '@/shared/infrastructure/query/useIsOnline';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/useTheme';

const VARIANTS = {
  primary: { surface: 'bg-primary', text: 'on-primary', icon: 'on-primary' },
  secondary: {
    surface: 'border border-border bg-card',
    text: 'foreground',
    icon: 'link',
  },
  destructive: {
    surface: 'bg-destructive-fill',
    text: 'destructive',
    icon: 'destructive',
  },
  link: { surface: '', text: 'link', icon: 'link' },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** 44 pt instead of 50, for a button inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button offline. Show `<ConnectionHint />` beside it. */
  needsConnection?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  isDisabled = false,
  needsConnection = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const style = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-1.5',
        isCompact ? 'min-h-11' : 'min-h-[50px]',
        variant !== 'link' && 'px-3',
        isUnavailable ? 'opacity-40 active:opacity-40' : 'active:opacity-70',
        style.surface,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[style.icon]} />
      ) : (
        icon && <Icon icon={icon} color={style.icon} size={18} />
      )}
      <Text
        variant={isCompact ? 'body' : 'label'}
        weight="semibold"
        color={style.text}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
