import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsOnline } from '@/shared/infrastructure/query/useIsOnline';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './theme/tones';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
};

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  onPress?: () => void;
};

export function Notice({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  onPress,
}: Props) {
  const { fill, color } = TONES[tone];
  const classes = clsx(
    'flex-row items-center gap-2.5 rounded-xl px-3 py-2.5',
    fill,
  );
  const content = (
    <>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" weight="medium" color={color} className="flex-1">
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(classes, 'min-h-11 active:opacity-70')}
    >
      {content}
      <Icon icon={ChevronRight} color={color} size={18} />
    </Pressable>
  ) : (
    <View
      accessible
      role={tone === 'destructive' ? 'alert' : undefined}
      className={classes}
    >
      {content}
    </View>
  );
}

/** Says why the `needsConnection` buttons beside it are disabled. Renders nothing online. */
export function ConnectionHint() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={WifiOff} color="muted-foreground" size={14} />
      <Text variant="caption">{t('common.needsConnection')}</Text>
    </View>
  );
}
