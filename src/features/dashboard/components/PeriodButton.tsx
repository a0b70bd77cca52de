import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { formatPeriod, type Period } from '../domain/periods';
import { PeriodSheet } from './PeriodSheet';

type Props = { period: Period; onChange: (period: Period) => void };

/** The period picker on the blue card. */
export function PeriodButton({ period, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatPeriod(period);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('dashboard.periods.title')}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="-my-2.5 min-h-11 shrink justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full border border-on-primary/20 bg-on-primary/5 px-2.5 py-[3px]">
          <Text variant="small" color="on-primary" className="shrink">
            {label}
          </Text>
          <Icon icon={ChevronDown} color="on-primary" size={13} />
        </View>
      </Pressable>
      {isOpen && (
        <PeriodSheet
          period={period}
          onClose={() => setIsOpen(false)}
          onPick={pickedPeriod => {
            setIsOpen(false);
            onChange(pickedPeriod);
          }}
        />
      )}
    </>
  );
}
