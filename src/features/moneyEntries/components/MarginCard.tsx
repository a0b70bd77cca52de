import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { Figure, Text } from '@/shared/ui';
import type { MoneyTotals } from '../domain/entries';

type Props = PropsWithChildren<{
  title: string;
  /** Undefined while the totals are unknown. */
  totals: MoneyTotals | undefined;
  action?: ReactNode;
  onPress?: () => void;
}>;

/** The blue card: `children` state the margin, above the income and the expenses. */
export function MarginCard({
  title,
  totals,
  action,
  onPress,
  children,
}: Props) {
  const { t } = useTranslation();
  const figures = (
    <>
      {children}
      <View className="mt-2.5 flex-row gap-3 border-t border-on-primary/20 pt-3">
        <Figure
          isOnPrimary
          label={t('moneyEntries.income')}
          value={formatMoney(totals?.income ?? null)}
        />
        <Figure
          isOnPrimary
          label={t('moneyEntries.expenses')}
          value={formatMoney(totals?.expenses ?? null)}
        />
      </View>
    </>
  );
  return (
    <View className="rounded-2xl bg-primary px-5 py-4">
      {/* In front, since the touch target of `action` overlaps the figures. */}
      <View className="z-10 flex-row items-center justify-between gap-2">
        <Text variant="overline" color="on-primary" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {onPress ? (
        <Pressable
          role="button"
          accessibilityHint={t('moneyEntries.openTotalsHint')}
          onPress={onPress}
          className="active:opacity-70"
        >
          {figures}
        </Pressable>
      ) : (
        figures
      )}
    </View>
  );
}
