import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Tile, TileGrid } from '@/components/common/Tile';
import { useStreak, useStreakStatus } from '@/hooks/use-activity';
import { useCourse } from '@/hooks/use-course';
import { formatCount, formatNumber } from '@/utils/format';

import { ActivityCalendar } from './ActivityCalendar';
import { GrammarMap } from './GrammarMap';
import { LevelSummary } from './LevelSummary';
import { XpChart } from './XpChart';

export function ProgressScreen(): ReactNode {
  const { language, pack, progress } = useCourse();
  const { longest, shieldsUsed } = useStreak();
  const { dayCount } = useStreakStatus();
  return (
    <Screen title="Progress" subtitle={language.englishName}>
      <Card>
        <LevelSummary />
      </Card>
      <TileGrid>
        <Tile
          icon="fire"
          hue="orange"
          title={formatCount(dayCount, 'day')}
          subtitle="Current streak"
        />
        <Tile
          icon="trophy-outline"
          hue="amber"
          title={formatCount(longest, 'day')}
          subtitle="Longest streak"
        />
        <Tile
          icon="shield-check"
          hue="blue"
          title={formatNumber(shieldsUsed)}
          subtitle="Shields used"
        />
        <Tile
          icon="book-check-outline"
          hue="green"
          title={`${Object.keys(progress.lessonScores).length} of ${pack.lessons.length}`}
          subtitle="Lessons done"
        />
      </TileGrid>
      <Section title="Grammar map, weakest first">
        <GrammarMap />
      </Section>
      <Section title="XP in the last 30 days">
        <XpChart />
      </Section>
      <Section title="Calendar">
        <ActivityCalendar />
      </Section>
    </Screen>
  );
}
