import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from './theme/tones';
import { type ColorName, useTheme } from './theme/useTheme';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; color?: ColorName; size?: number };

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

type IconTileProps = { icon: IconComponent; tone?: Tone; isLarge?: boolean };

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'info', isLarge }: IconTileProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'h-[72px] w-[72px] rounded-[20px]' : 'h-10 w-10 rounded-xl',
        TONES[tone].fill,
      )}
    >
      <Icon icon={icon} color={TONES[tone].color} size={isLarge ? 34 : 20} />
    </View>
  );
}
