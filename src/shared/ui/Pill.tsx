import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './theme/tones';

type Props = { label: string; tone?: Tone; icon?: IconComponent };

export function Pill({ label, tone = 'neutral', icon }: Props) {
  const { fill, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        fill,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}
