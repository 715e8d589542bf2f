import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Flower } from '@/components/common/Flower';
import { Icon } from '@/components/common/Icon';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { HStack, VStack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { LevelSummary } from '@/components/progress/LevelSummary';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStreakStatus } from '@/hooks/use-activity';
import { useLanguage } from '@/hooks/use-course';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { StreakStatus } from '@/rules/streak';
import type { IconName } from '@/types/icon';
import { formatNumber } from '@/utils/format';

function describeToday({ isActiveToday, dayCount }: StreakStatus): string {
  if (isActiveToday) return 'Done for today';
  return dayCount > 0 ? 'Study to keep it' : 'Study to start it';
}

function describeShield({ isAwaitingShield, hasShieldThisWeek }: StreakStatus): FactProps {
  if (isAwaitingShield)
    return { icon: 'shield-half-full', title: 'Shield ready', detail: 'Covers yesterday' };
  if (hasShieldThisWeek)
    return { icon: 'shield-check', title: 'Shield ready', detail: 'Covers one day' };
  return { icon: 'shield-off-outline', title: 'Shield used', detail: 'Back on Monday' };
}

interface FactProps {
  icon: IconName;
  title: string;
  detail: string;
}

function Fact({ icon, title, detail }: FactProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <HStack accessible gap="sm" style={styles.fact}>
      <Icon name={icon} size={24} color={palette.onHeader} />
      <VStack style={styles.shrinking}>
        <Label variant="caption" color="onHeader">
          {title}
        </Label>
        <Label variant="caption" color="onHeader" style={styles.factDetail}>
          {detail}
        </Label>
      </VStack>
    </HStack>
  );
}

export function HomeHero(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { englishName } = useLanguage();
  const streakStatus = useStreakStatus();
  return (
    <VStack gap="md">
      <HStack style={styles.topBar}>
        <Touchable
          aria-label={`${englishName}, switch language`}
          onPress={() => router.navigate('/languages')}
          style={styles.switcher}
        >
          <Flower size={26} />
          <Label variant="heading" color="onHeader" style={styles.shrinking}>
            {englishName}
          </Label>
          <Icon name="chevron-down" size={24} color={palette.onHeader} />
        </Touchable>
        <IconAction
          icon="cog-outline"
          label="Settings"
          color="onHeader"
          onPress={() => router.navigate('/settings')}
        />
      </HStack>
      <LevelSummary isOnHeader />
      <HStack gap="sm" wraps>
        <Fact
          icon="fire"
          title={`${formatNumber(streakStatus.dayCount)}-day streak`}
          detail={describeToday(streakStatus)}
        />
        <Fact {...describeShield(streakStatus)} />
      </HStack>
    </VStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  topBar: { justifyContent: 'space-between', marginTop: -SPACING.xs, marginRight: -SPACING.sm },
  switcher: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.base,
    backgroundColor: palette.headerInset,
  },
  factDetail: { fontWeight: 'normal' },
}));
