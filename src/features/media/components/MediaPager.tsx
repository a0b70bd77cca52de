import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../hooks/useZoom';
import type { Media } from '../types';
import { MediaImage } from './MediaImage';
import { VideoPage } from './VideoPage';
import { ZoomablePhoto } from './ZoomablePhoto';

const SWIPE_ACTIVATION_PX = 12;
const FLICK_PROJECTION_SECONDS = 0.2;
const VIDEO_CONTROLS_HEIGHT_PX = 120;

type Props = {
  items: Media[];
  index: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
};

/** Shows the item at `index` between its neighbours. A swipe turns the page unless it is zoomed. */
export function MediaPager({ items, index, viewport, onIndexChange }: Props) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = viewport;
  const count = items.length;
  const position = useSharedValue(index);
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  useEffect(() => {
    position.set(withTiming(index));
    setIsZoomed(false);
  }, [position, index]);

  const hasControls = items[index]?.type === 'video';
  const swipe = Gesture.Pan()
    .enabled(!isZoomed && count > 1)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_PX, SWIPE_ACTIVATION_PX])
    .hitSlop({ bottom: hasControls ? -VIDEO_CONTROLS_HEIGHT_PX : 0 })
    .onChange(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const step = Math.abs(distance) > width / 3 ? -Math.sign(distance) : 0;
      const nextIndex = Math.min(Math.max(index + step, 0), count - 1);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  function renderPage(media: Media, pageIndex: number) {
    const isCurrent = pageIndex === index;
    const label = t(`media.item.${media.type}`, {
      number: pageIndex + 1,
      count,
    });
    if (media.type === 'photo') {
      return (
        <ZoomablePhoto
          {...{ media, label, viewport, isCurrent, isZoomed }}
          onZoomChange={setIsZoomed}
        />
      );
    }
    return isCurrent ? (
      <VideoPage media={media} label={label} />
    ) : (
      <MediaImage media={media} resizeMode="contain" className="flex-1" />
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View
          style={[{ flexDirection: 'row', width: width * count }, stripStyle]}
        >
          {items.map((media, pageIndex) => (
            <View
              key={media.id}
              aria-hidden={pageIndex !== index}
              style={viewport}
            >
              {Math.abs(pageIndex - index) <= 1 && renderPage(media, pageIndex)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
