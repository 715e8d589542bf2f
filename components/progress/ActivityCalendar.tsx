import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { HStack } from '@/components/common/Stack';
import { Stepper } from '@/components/common/Stepper';
import { RADIUS, SPACING } from '@/constants/theme';
import { useActivityDays, useToday } from '@/hooks/use-activity';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { ActivityDay } from '@/types/progress';
import {
  countDaysBetween,
  countMonthsBetween,
  formatDate,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/utils/dates';

const DAYS_PER_WEEK = 7;
const STATUS_NAMES = { active: 'studied', shielded: 'covered by a shield' };

function CalendarDay({
  date,
  status,
}: {
  date: LocalDate;
  status: ActivityDay['streakStatus'];
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isToday = date === useToday();
  const label = [formatDate(date, 'D MMMM'), status && STATUS_NAMES[status]]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.day, isToday && styles.today, status === 'active' && styles.active]}
    >
      {status === 'shielded' ? (
        <Icon name="shield-check" size={26} color={palette.hues.blue} />
      ) : (
        <Label
          variant="caption"
          color={status === 'active' ? 'onPrimary' : 'mutedText'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'D')}
        </Label>
      )}
    </View>
  );
}

export function ActivityCalendar(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const days = useActivityDays();
  const [monthOffset, setMonthOffset] = useState(0);
  const statuses = new Map(days.map((day) => [day.date, day.streakStatus]));
  const firstDate = days.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
  const monthStart = getMonthStart(today, monthOffset);
  const gridStart = getWeekStart(monthStart);
  const gridDates = listDates(gridStart, countDaysBetween(gridStart, getMonthStart(monthStart, 1)));

  return (
    <Card style={styles.card}>
      <Stepper
        label={formatDate(monthStart, 'MMMM YYYY')}
        unit="month"
        value={monthOffset}
        min={countMonthsBetween(today, firstDate)}
        max={0}
        onChange={setMonthOffset}
      />
      <HStack wraps>
        {gridDates.slice(0, DAYS_PER_WEEK).map((date) => (
          <View key={`weekday-${date}`} aria-hidden style={styles.cell}>
            <Label variant="tiny" color="mutedText">
              {formatDate(date, 'dd')}
            </Label>
          </View>
        ))}
        {gridDates.map((date) => (
          <View key={date} style={styles.cell}>
            {date >= monthStart && <CalendarDay date={date} status={statuses.get(date) ?? null} />}
          </View>
        ))}
      </HStack>
      <HStack gap="lg" wraps style={styles.legend}>
        <HStack gap="xs">
          <Icon name="circle" size={16} color={palette.primary} />
          <Label variant="small" color="mutedText">
            Studied
          </Label>
        </HStack>
        <HStack gap="xs">
          <Icon name="shield-check" size={16} color={palette.hues.blue} />
          <Label variant="small" color="mutedText">
            Covered by a shield
          </Label>
        </HStack>
      </HStack>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  // Just under a seventh, so that rounding never wraps a week early.
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 3 },
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 2, borderColor: palette.primary },
  active: { backgroundColor: palette.primary },
  legend: { justifyContent: 'center' },
}));
