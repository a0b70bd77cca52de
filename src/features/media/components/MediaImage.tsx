import { clsx } from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { Image, type ImageResizeMode, StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/ui';
import { useCachedImage } from '../hooks/useCachedImage';
import type { Media } from '../types';

type CachedImageProps = {
  media: Media;
  /** A thumbnail is used when the media has one, unless this is set. */
  isFullSize?: boolean;
  resizeMode?: ImageResizeMode;
};

/** Fills its parent. */
export function CachedImage({
  media,
  isFullSize,
  resizeMode = 'cover',
}: CachedImageProps) {
  const thumbnailUrl = isFullSize ? null : media.thumbnailUrl;
  const { uri, hasFailed, reportFailure } = useCachedImage(
    `${media.id}/${thumbnailUrl ? 'thumbnail' : 'full'}`,
    thumbnailUrl ?? media.url,
  );
  if (hasFailed && !isFullSize) {
    return <Icon icon={ImageOff} color="muted-foreground" />;
  }
  return uri ? (
    <Image
      aria-hidden
      testID="media-image"
      source={{ uri }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onError={reportFailure}
    />
  ) : null;
}

type Props = Pick<CachedImageProps, 'media' | 'resizeMode'> & {
  /** Sets the size and the corners. */
  className?: string;
};

/** A photo, or a video's first frame. It stays cached on the phone when its URL changes. */
export function MediaImage({ media, resizeMode, className }: Props) {
  const isVideo = media.type === 'video';
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        isVideo ? 'bg-scrim/70' : 'bg-muted',
        className,
      )}
    >
      {(!isVideo || media.thumbnailUrl !== null) && (
        <CachedImage media={media} resizeMode={resizeMode} />
      )}
      {isVideo && (
        <View className="absolute h-10 w-10 items-center justify-center rounded-full bg-scrim/60 pl-0.5">
          <Icon icon={Play} color="on-primary" size={18} />
        </View>
      )}
    </View>
  );
}
