import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import { formatMarginPercent } from '@/shared/i18n/format';
import { Card, Text } from '@/shared/ui';
import type { Dashboard } from '../api';
import { buildChartGeometry, calculateTicks } from '../domain/chartGeometry';
import { formatMonth } from '../domain/periods';
import { MarginPlot, PLOT_HEIGHT } from './MarginPlot';
import { MonthFigures } from './MonthFigures';

const AXIS_WIDTH = 38;
/** Fits `−100 %`. */
const WIDE_AXIS_WIDTH = 50;
const PLOT_INSETS = { top: 10, right: 11, bottom: 22 };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Touching or dragging selects a month. A screen reader steps through them instead. */
export function MarginChart({ months }: Pick<Dashboard, 'months'>) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = months.length - 1;
  const selectedMonth = selectedIndex !== null && months[selectedIndex];
  const spokenMonth = months[selectedIndex ?? lastIndex];

  const values = months.map(({ totals: { marginPct } }) =>
    marginPct === null ? null : Number(marginPct),
  );
  const hasLongTicks = calculateTicks(values).some(
    tick => tick < 0 || tick >= 100,
  );
  const geometry = buildChartGeometry(values, {
    left: hasLongTicks ? WIDE_AXIS_WIDTH : AXIS_WIDTH,
    top: PLOT_INSETS.top,
    right: width - PLOT_INSETS.right,
    bottom: PLOT_HEIGHT - PLOT_INSETS.bottom,
  });

  function selectTouchedMonth({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(geometry.findNearestIndex(nativeEvent.locationX));
  }

  function moveSelection(offset: number) {
    const index = (selectedIndex ?? lastIndex) + offset;
    setSelectedIndex(Math.min(lastIndex, Math.max(0, index)));
  }

  return (
    <Card isFlush className="gap-2 p-4">
      <Text variant="overline" role="heading">
        {t('dashboard.chart.title')}
      </Text>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('dashboard.chart.title')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex ?? lastIndex}
        aria-valuetext={
          spokenMonth &&
          `${formatMonth(spokenMonth.startDate)}: ${
            spokenMonth.totals.marginPct === null
              ? t('dashboard.chart.noIncome')
              : formatMarginPercent(spokenMonth.totals.marginPct)
          }`
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedMonth}
        onResponderMove={selectTouchedMonth}
        // The touch was the start of a scroll.
        onResponderTerminate={() => setSelectedIndex(null)}
        // `locationX` is relative to the touched view, so that must be this one.
        style={{ height: PLOT_HEIGHT, pointerEvents: 'box-only' }}
      >
        {width > 0 && (
          <MarginPlot
            {...{ geometry, width, selectedIndex }}
            monthStarts={months.map(month => month.startDate)}
          />
        )}
      </View>
      {selectedMonth ? (
        <MonthFigures month={selectedMonth} />
      ) : (
        geometry.points.length === 0 && (
          <Text variant="caption" className="text-center">
            {t('dashboard.chart.empty')}
          </Text>
        )
      )}
    </Card>
  );
}
