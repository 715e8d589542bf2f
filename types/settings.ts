import { z } from 'zod';

import { localDateSchema } from './fields';
import { languageCodeSchema } from './language';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

const reminderSchema = z.object({
  isEnabled: z.boolean(),
  time: z.iso.time({ precision: -1 }),
  /** The first day on which the reminder fires at `time`. */
  firstFireDate: localDateSchema.nullable(),
  /** The latest day on which a reminder is known to have fired. */
  lastFireDate: localDateSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const settingsSchema = z.object({
  activeLanguageCode: languageCodeSchema.nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  autoPlaysReplies: z.boolean(),
  showsChatReadings: z.boolean(),
  reminder: reminderSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  activeLanguageCode: null,
  appearance: 'system',
  speechRate: 1,
  autoPlaysReplies: false,
  showsChatReadings: true,
  reminder: { isEnabled: false, time: '09:00', firstFireDate: null, lastFireDate: null },
};

export type ReminderPermission = 'granted' | 'denied' | 'unavailable';
