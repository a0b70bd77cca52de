import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/shared/ui';
import type { Media } from '../types';
import { MediaImage } from './MediaImage';

type Props = {
  media: Media;
  index: number;
  count: number;
  /** How many items after this one have no tile. */
  hiddenCount?: number;
  onPress: (index: number) => void;
  className: string;
};

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function MediaTile({
  media,
  index,
  count,
  hiddenCount = 0,
  onPress,
  className,
}: Props) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(`media.item.${media.type}`, { number: index + 1, count })}
      onPress={() => onPress(index)}
      className={clsx(
        'overflow-hidden rounded-xl active:opacity-70',
        className,
      )}
    >
      <MediaImage media={media} className="flex-1" />
      {media.durationSeconds !== null && (
        <View className="absolute bottom-1.5 left-1.5 rounded-md bg-scrim/70 px-1.5">
          <Text variant="small" color="on-primary" isTabular>
            {formatDuration(media.durationSeconds)}
          </Text>
        </View>
      )}
      {hiddenCount > 0 && (
        <View className="absolute inset-0 items-center justify-center bg-scrim/60">
          <Text variant="heading" color="on-primary">
            +{hiddenCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
