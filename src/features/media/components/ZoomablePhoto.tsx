import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { type Size, useZoom } from '../hooks/useZoom';
import type { Media } from '../types';
import { CachedImage } from './MediaImage';

type Props = {
  media: Media;
  label: string;
  viewport: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

export function ZoomablePhoto({ media, label, ...zoomOptions }: Props) {
  const image = { width: media.width, height: media.height };
  const { gesture, style } = useZoom({ image, ...zoomOptions });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        <Animated.View style={[{ flex: 1 }, style]}>
          <View className="flex-1 items-center justify-center">
            {/* The cached thumbnail shows until the full photo covers it, and offline. */}
            <CachedImage media={media} resizeMode="contain" />
            <CachedImage media={media} resizeMode="contain" isFullSize />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
