import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { addCalendarDays, getToday } from '@/shared/domain/calendarDate';
import { FormDateField, SubmitButton, useZodForm } from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { Icon, Row, RowGroup, Sheet } from '@/shared/ui';
import { type Period, PERIOD_NAMES } from '../domain/periods';

const DEFAULT_DAY_COUNT = 30;

const dateRangeSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: () => i18n.t('dashboard.periods.endBeforeStart'),
  });

type PickerProps = { period: Period; onPick: (period: Period) => void };

function CustomPeriodForm({ period, onPick }: PickerProps) {
  const { t } = useTranslation();
  const endDate = getToday();
  const controller = useZodForm(
    dateRangeSchema,
    period.period === 'custom'
      ? period
      : { startDate: addCalendarDays(endDate, -DEFAULT_DAY_COUNT), endDate },
    range => onPick({ period: 'custom', ...range }),
  );
  return (
    <>
      <View className="mb-1 flex-row gap-3">
        {(['startDate', 'endDate'] as const).map(name => (
          <FormDateField
            key={name}
            form={controller.form}
            name={name}
            label={t(`dashboard.periods.${name}`)}
            className="flex-1"
          />
        ))}
      </View>
      <SubmitButton
        controller={controller}
        submitLabel={t('dashboard.periods.apply')}
      />
    </>
  );
}

export function PeriodSheet({
  period,
  onPick,
  onClose,
}: PickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  return (
    <Sheet title={t('dashboard.periods.title')} onClose={onClose}>
      {isChoosingDates ? (
        <CustomPeriodForm period={period} onPick={onPick} />
      ) : (
        <RowGroup>
          {PERIOD_NAMES.map(name => (
            <Row
              key={name}
              title={t(`dashboard.periods.${name}`)}
              trailing={
                name === period.period && <Icon icon={Check} color="link" />
              }
              onPress={() =>
                name === 'custom'
                  ? setIsChoosingDates(true)
                  : onPick({ period: name })
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
