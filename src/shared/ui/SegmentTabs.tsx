import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';
import type { Option } from './Chips';
import { Text } from './Text';

type Props<Value> = {
  options: (Option<Value> & { hasBadge?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Underlined tabs below a header. */
export function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View className="mb-3 border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-3.5"
      >
        <View role="tablist" className="grow flex-row justify-between">
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className="px-1.5 active:opacity-60"
              >
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-2',
                    isSelected ? 'border-link' : 'border-transparent',
                  )}
                >
                  <Text
                    weight="semibold"
                    color={isSelected ? 'link' : 'muted-foreground'}
                  >
                    {option.label}
                  </Text>
                </View>
                {option.hasBadge && (
                  <View className="absolute right-0 top-1.5 h-2 w-2 rounded-full bg-link" />
                )}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
