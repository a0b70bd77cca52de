import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { Text } from '@/shared/ui';
import type { EstimateLine } from '../api';
import { previewBudget } from '../domain/scaling';

function AmountRow({
  label,
  amount,
}: {
  label: string;
  amount: string | null;
}) {
  return (
    <View className="flex-row justify-between gap-3">
      <Text color="muted-foreground" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Text weight="medium" isTabular>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

type Props = {
  lines: EstimateLine[];
  /** Null until the user has typed a valid one. */
  area: string | null;
  vatPct: string;
};

export function BudgetPreview({ lines, area, vatPct }: Props) {
  const { t } = useTranslation();
  const preview = previewBudget(lines, area ?? '0', vatPct);
  const hideWithoutArea = (amount: string) => (area ? amount : null);
  return (
    <View className="gap-2 rounded-2xl bg-muted p-4">
      {preview.chapters.map(({ name, subtotal }) => (
        <AmountRow
          key={name ?? ''}
          label={name ?? t('estimates.noChapter')}
          amount={hideWithoutArea(subtotal)}
        />
      ))}
      <AmountRow
        label={t('estimates.apply.vat', { rate: formatPercent(vatPct) })}
        amount={hideWithoutArea(preview.vatTotal)}
      />
      <View className="mt-1 flex-row items-center justify-between gap-3 border-t border-border pt-3">
        <Text variant="overline">{t('estimates.apply.total')}</Text>
        <Text variant="title" aria-live="polite" isTabular>
          {formatMoney(hideWithoutArea(preview.total))}
        </Text>
      </View>
    </View>
  );
}
