import { View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { Text } from './Text';

/** The amount that a sheet's input leads to. It is null while that input is invalid. */
export function AmountSummary({
  label,
  amount,
}: {
  label: string;
  amount: string | null;
}) {
  return (
    <View
      accessible
      className="min-h-12 flex-row items-center gap-3 rounded-xl bg-muted px-3.5 py-2"
    >
      <Text variant="caption" className="flex-1">
        {label}
      </Text>
      <Text variant="heading">{formatMoney(amount)}</Text>
    </View>
  );
}
