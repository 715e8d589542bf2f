import { useStore } from 'zustand';

import { useSession } from './use-app';

export function useFailedSaves(): { failedSaveCount: number; retrySaves: () => void } {
  return useStore(useSession().saveStore);
}
