import { z } from 'zod';

import { DEFAULT_PORTS } from './emulator';

export const DEV_SETTINGS_KEY = 'verbena-dev/settings';
/** The recording Notifier's calls, as a JSON list of strings. */
export const NOTIFIER_LOG_KEY = 'verbena-dev/notifier-log';

export const devSettingsSchema = z.object({
  functionsPort: z.number().default(DEFAULT_PORTS.functions),
  clockOffsetDays: z.number().default(0),
  notificationPermission: z.enum(['granted', 'denied']).default('granted'),
  /** A browser's async-storage holds about 5 MB. IndexedDB stands in for a phone's capacity. */
  usesLargeStore: z.boolean().default(false),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;
