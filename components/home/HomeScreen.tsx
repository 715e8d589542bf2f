import type { ReactNode } from 'react';

import { HeroScreen } from '@/components/common/HeroScreen';
import { Notice } from '@/components/common/Notice';
import { useAnnouncements } from '@/hooks/use-announcements';
import { useLanguage } from '@/hooks/use-course';
import { useOwnership } from '@/hooks/use-purchases';
import { isUnlocked } from '@/rules/access';
import { formatDate } from '@/utils/dates';

import { HomeHero } from './HomeHero';
import { PreviewNotice } from './PreviewNotice';
import { Shortcuts } from './Shortcuts';
import { TodaysLesson } from './TodaysLesson';
import { WordTile } from './WordTile';

export function HomeScreen(): ReactNode {
  const language = useLanguage();
  const hasFullAccess = isUnlocked(language, useOwnership());
  const { newLevel, shieldedDate } = useAnnouncements();
  return (
    <HeroScreen hero={<HomeHero />}>
      {newLevel && (
        <Notice
          tone="success"
          icon="party-popper"
          title={`You’ve reached ${newLevel}`}
          message="New scenarios and daily words are open to you."
        />
      )}
      <TodaysLesson />
      {shieldedDate && (
        <Notice
          tone="info"
          icon="shield-check"
          title="Your streak held"
          message={`A shield covered ${formatDate(shieldedDate, 'dddd')}. You get a new one each Monday.`}
        />
      )}
      {!hasFullAccess && <PreviewNotice />}
      <Shortcuts hasFullAccess={hasFullAccess} />
      {hasFullAccess && <WordTile />}
    </HeroScreen>
  );
}
