import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export type Size = { width: number; height: number };

type Options = {
  viewport: Size;
  image: Size;
  /** The zoom resets when this turns false. */
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

/** Pinch, double tap and drag over an image that is centred and fitted in `viewport`. */
export function useZoom({
  viewport,
  image,
  isCurrent,
  isZoomed,
  onZoomChange,
}: Options) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fitScale = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );

  useEffect(() => {
    if (!isCurrent) {
      scale.set(1);
      offsetX.set(0);
      offsetY.set(0);
    }
  }, [isCurrent, scale, offsetX, offsetY]);

  /** Keeps the image's edges from coming inside the viewport. */
  function clampOffset(offset: number, axis: keyof Size, atScale: number) {
    'worklet';
    const overflow = image[axis] * fitScale * atScale - viewport[axis];
    const limit = Math.max(0, overflow / 2);
    return clamp(offset, -limit, limit);
  }

  /** The offsets at `nextScale` that keep the image still under the point (`x`, `y`). */
  function getZoomOffsets(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const shiftX = (x - viewport.width / 2) * (1 - ratio);
    const shiftY = (y - viewport.height / 2) * (1 - ratio);
    return {
      x: clampOffset(offsetX.get() * ratio + shiftX, 'width', nextScale),
      y: clampOffset(offsetY.get() * ratio + shiftY, 'height', nextScale),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offsets = getZoomOffsets(nextScale, focalX, focalY);
      scale.set(nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = getZoomOffsets(nextScale, x, y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(offsets.x));
      offsetY.set(withTiming(offsets.y));
      scheduleOnRN(onZoomChange, nextScale > 1);
    });

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, 'width', scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, 'height', scale.get()));
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), style };
}
