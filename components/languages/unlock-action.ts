import { router } from 'expo-router';

import type { ButtonAction } from '@/components/common/PillButton';
import type { Language } from '@/types/language';

export function createUnlockAction({ code, englishName }: Language): ButtonAction {
  return { label: `Unlock ${englishName}`, onPress: () => router.navigate(`/purchase/${code}`) };
}
