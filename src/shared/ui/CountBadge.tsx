import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number; className?: string };

/** Renders nothing for a count of 0. */
export function CountBadge({ count, className }: Props) {
  return count === 0 ? null : (
    <View
      className={clsx(
        'min-w-[18px] items-center rounded-full bg-primary px-1 py-px',
        className,
      )}
    >
      <Text variant="small" color="on-primary" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
