import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { HStack } from '@/components/common/Stack';
import { Stepper } from '@/components/common/Stepper';
import { SPACING } from '@/constants/theme';
import { useActivityDays, useToday } from '@/hooks/use-activity';
import { useLanguage } from '@/hooks/use-course';
import { usePalette } from '@/hooks/use-palette';
import { listDailyXp, type DailyXp } from '@/rules/activity';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/format';

const DAY_COUNT = 30;
const LAST_INDEX = DAY_COUNT - 1;

const describeDay = ({ date, xp }: DailyXp): string =>
  `${formatDate(date, 'ddd D MMM')}: ${formatNumber(xp)} XP`;

export function XpChart(): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const days = listDailyXp(useActivityDays(), useLanguage().code, today, DAY_COUNT);
  const [selectedIndex, setSelectedIndex] = useState(LAST_INDEX);
  const [chartWidth, setChartWidth] = useState(1);
  const maxXp = Math.max(1, ...days.map((day) => day.xp));
  const totalXp = days.reduce((sum, day) => sum + day.xp, 0);
  const summary =
    days
      .filter((day) => day.xp > 0)
      .map(describeDay)
      .join('. ') || 'No XP yet';

  const selectTappedDay = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) =>
      setSelectedIndex(Math.max(0, Math.min(LAST_INDEX, Math.floor((DAY_COUNT * x) / chartWidth)))),
    );

  return (
    <Card style={styles.card}>
      <Stepper
        label={describeDay(days[selectedIndex] ?? { date: today, xp: 0 })}
        unit="day"
        value={selectedIndex}
        min={0}
        max={LAST_INDEX}
        onChange={setSelectedIndex}
      />
      <GestureDetector gesture={selectTappedDay} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`XP in the last ${DAY_COUNT} days. ${summary}.`}
          onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
          style={[styles.chart, totalXp === 0 && styles.emptyChart]}
        >
          {days.map(({ date, xp }, index) => {
            const restingColor = xp > 0 ? palette.chartBar : palette.border;
            const backgroundColor = index === selectedIndex ? palette.onPrimarySoft : restingColor;
            return (
              <View
                key={date}
                style={[styles.bar, { height: `${(100 * xp) / maxXp}%`, backgroundColor }]}
              />
            );
          })}
        </View>
      </GestureDetector>
      <HStack wraps style={styles.axis}>
        <Label variant="small" color="mutedText">
          {formatDate(days[0]?.date ?? today, 'D MMM')}
        </Label>
        <Label variant="small">{`${formatNumber(totalXp)} XP in ${DAY_COUNT} days`}</Label>
        <Label variant="small" color="mutedText">
          Today
        </Label>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 120 },
  emptyChart: { height: SPACING.md },
  bar: { flex: 1, minHeight: 3, borderRadius: 2 },
  axis: { justifyContent: 'space-between' },
});
