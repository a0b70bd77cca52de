import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, useTheme } from './theme/useTheme';

export const MAX_FONT_SCALE = 1.6;

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  hero: { size: 'text-hero', weight: 'bold' },
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'bold' },
  label: { size: 'text-label', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  caption: { size: 'text-caption', weight: 'regular' },
  small: { size: 'text-small', weight: 'semibold' },
  overline: { size: 'text-overline uppercase', weight: 'semibold' },
} as const;

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Captions and overlines default to `muted-foreground`, the rest to `foreground`. */
  color?: ColorName;
  /** Digits of equal width, for amounts in a column. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = ['caption', 'overline'].includes(variant)
    ? 'muted-foreground'
    : 'foreground',
  isTabular,
  className,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].size,
        WEIGHT_CLASSES[weight],
        className,
      )}
      style={[
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
