import type { Services } from '@/services/Services';
import type { AppStorage } from '@/storage/open-storage';

import type { CallBackend } from './call-backend';
import type { Save } from './save-store';

/** What every store of a session is built from. */
export interface StoreContext {
  services: Services;
  storage: AppStorage;
  save: Save;
  callBackend: CallBackend;
}
