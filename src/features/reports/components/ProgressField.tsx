import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Field, IconButton, Input, Text } from '@/shared/ui';
import { ProgressSlider } from './ProgressSlider';

const STEP_PERCENT = 5;

function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, Math.round(percent)));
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
        <ProgressSlider percent={percent} onChange={setPercent} />
      </Card>
    </Field>
  );
}
