import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Level } from '@/types/language';
import { runInBackground } from '@/utils/async';
import type { LocalDate } from '@/utils/dates';

import { useSession } from './use-app';
import { useLanguageStores } from './use-course';

interface Announcements {
  newLevel: Level | null;
  shieldedDate: LocalDate | null;
}

/** News for this visit to the screen. Each item is marked as announced, so it shows once. */
export function useAnnouncements(): Announcements {
  const { activityStore } = useSession();
  const { courseStore } = useLanguageStores();
  const [announcements, setAnnouncements] = useState<Announcements>({
    newLevel: null,
    shieldedDate: null,
  });

  useFocusEffect(
    useCallback(() => {
      const { course, markLevelAnnounced } = courseStore.getState();
      const { streak, markShieldAnnounced } = activityStore.getState();
      const { cefrLevel, announcedLevel } = course.progress;
      const newLevel = cefrLevel === announcedLevel ? null : cefrLevel;
      const shieldedDate = streak.hasUnannouncedShield ? streak.lastShieldedDate : null;
      setAnnouncements({ newLevel, shieldedDate });
      if (newLevel) runInBackground('Marking the level as announced', markLevelAnnounced());
      if (shieldedDate) runInBackground('Marking the shield as announced', markShieldAnnounced());
    }, [activityStore, courseStore]),
  );
  return announcements;
}
