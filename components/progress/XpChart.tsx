import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';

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
const CHART_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 3;

const describeDay = ({ date, xp }: DailyXp): string =>
  `${formatDate(date, 'ddd D MMM')}: ${formatNumber(xp)} XP`;

export function XpChart(): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const days = listDailyXp(useActivityDays(), useLanguage().code, today, DAY_COUNT);
  const [selectedIndex, setSelectedIndex] = useState(LAST_INDEX);
  const [slotWidth, setSlotWidth] = useState(BAR_GAP);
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
      setSelectedIndex(Math.max(0, Math.min(LAST_INDEX, Math.floor(x / slotWidth)))),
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
          onLayout={({ nativeEvent }) =>
            setSlotWidth(Math.max(BAR_GAP, nativeEvent.layout.width / DAY_COUNT))
          }
        >
          <Svg width="100%" height={CHART_HEIGHT}>
            {days.map(({ date, xp }, index) => {
              const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * xp) / maxXp);
              const restingColor = xp > 0 ? palette.chartBar : palette.border;
              return (
                <Rect
                  key={date}
                  x={index * slotWidth + BAR_GAP / 2}
                  y={CHART_HEIGHT - height}
                  width={slotWidth - BAR_GAP}
                  height={height}
                  rx={2}
                  fill={index === selectedIndex ? palette.onPrimarySoft : restingColor}
                />
              );
            })}
          </Svg>
        </View>
      </GestureDetector>
      <HStack wraps style={styles.axis}>
        <Label variant="small" color="mutedText">
          {formatDate(days[0]?.date ?? today, 'D MMM')}
        </Label>
        <Label variant="small">{`${formatNumber(totalXp)} XP in all`}</Label>
        <Label variant="small" color="mutedText">
          Today
        </Label>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  axis: { justifyContent: 'space-between' },
});
