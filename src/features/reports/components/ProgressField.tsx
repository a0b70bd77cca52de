import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card, Field, IconButton, Input, Text } from '@/shared/ui';

const STEP_PERCENT = 5;
const THUMB_SIZE_PX = 24;
const DRAG_ACTIVATION_PX = 4;

function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, Math.round(percent)));
}

type SliderProps = { percent: number; onChange: (percent: number) => void };

/** Hidden from screen readers, which have the field and its buttons. */
function Slider({ percent, onChange }: SliderProps) {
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

type Props = {
  /** The text as typed. */
  value: string;
  error?: string;
  onChange: (text: string) => void;
};

export function ProgressField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('reports.form.percentComplete');
  const percent = clampPercent(Number(value) || 0);
  const setPercent = (next: number) => onChange(String(clampPercent(next)));

  return (
    <Field label={label} error={error}>
      <Card isFlush className="px-4 pb-1 pt-3">
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={Minus}
            variant="tinted"
            label={t('reports.form.decrease')}
            isDisabled={percent === 0}
            onPress={() =>
              setPercent((Math.ceil(percent / STEP_PERCENT) - 1) * STEP_PERCENT)
            }
          />
          <View className="w-32">
            <Input
              aria-label={label}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              value={value}
              hasError={!!error}
              onChangeText={onChange}
              style={{
                fontFamily: 'Inter-Bold',
                fontSize: 24,
                textAlign: 'right',
                paddingVertical: 6,
                paddingRight: 4,
              }}
              trailing={
                <Text
                  variant="heading"
                  color="muted-foreground"
                  className="w-11"
                >
                  %
                </Text>
              }
            />
          </View>
          <IconButton
            icon={Plus}
            variant="tinted"
            label={t('reports.form.increase')}
            isDisabled={percent === 100}
            onPress={() =>
              setPercent(
                (Math.floor(percent / STEP_PERCENT) + 1) * STEP_PERCENT,
              )
            }
          />
        </View>
        <Slider percent={percent} onChange={setPercent} />
      </Card>
    </Field>
  );
}
