import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { Icon, Text, type Tone, TONES } from '@/shared/ui';
import { calculateProfit } from '../domain/totals';
import type { BudgetLine } from '../domain/types';

function getProfitTone(profit: string): Tone {
  if (Number(profit) === 0) {
    return 'neutral';
  }
  return Number(profit) > 0 ? 'success' : 'destructive';
}

/** The contractor's private profit. */
export function ProfitStrip({ lines }: { lines: BudgetLine[] }) {
  const { t } = useTranslation();
  const { profit, profitPct, uncostedLineCount } = calculateProfit(lines);
  const hasCosts = uncostedLineCount < lines.length;
  const { fill, color } = TONES[getProfitTone(profit)];
  return (
    <View accessible className={clsx('gap-0.5 rounded-xl px-3 py-2', fill)}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Icon icon={EyeOff} color={color} size={16} />
        <Text variant="caption" color={color} className="grow">
          {t('budgets.profit.private')}
        </Text>
        <Text variant="caption" weight="semibold" color={color}>
          {hasCosts
            ? joinCaption([
                t('budgets.profit.amount', { amount: formatMoney(profit) }),
                profitPct !== null && formatMarginPercent(profitPct),
              ])
            : t('budgets.profit.noCosts', { count: uncostedLineCount })}
        </Text>
      </View>
      {hasCosts && uncostedLineCount > 0 && (
        <Text variant="caption" color={color} className="text-right">
          {t('budgets.profit.uncosted', { count: uncostedLineCount })}
        </Text>
      )}
    </View>
  );
}
