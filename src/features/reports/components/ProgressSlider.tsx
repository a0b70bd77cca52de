import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const THUMB_SIZE_PX = 24;
const DRAG_ACTIVATION_PX = 4;

type Props = { percent: number; onChange: (percent: number) => void };

/** Hidden from screen readers, which have the field and its buttons. */
export function ProgressSlider({ percent, onChange }: Props) {
  const [width, setWidth] = useState(0);
  const travel = width - THUMB_SIZE_PX;
  const moveThumb = ({ x }: { x: number }) =>
    onChange((100 * (x - THUMB_SIZE_PX / 2)) / travel);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_PX, DRAG_ACTIVATION_PX])
      .onChange(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );
  const thumbLeft = Math.max(0, (travel * percent) / 100);

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="progress-slider"
        style={{ height: 44, justifyContent: 'center' }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View className="h-2 overflow-hidden rounded-full bg-muted">
          <View
            className="h-2 bg-primary"
            style={{ width: thumbLeft + THUMB_SIZE_PX / 2 }}
          />
        </View>
        <View
          className="absolute h-6 w-6 rounded-full border-[3px] border-primary bg-on-primary"
          style={{ left: thumbLeft }}
        />
      </View>
    </GestureDetector>
  );
}
