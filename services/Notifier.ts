import type { ReminderPermission } from '@/types/settings';
import type { LocalTime } from '@/utils/dates';

/** The daily Word of the Day reminder, as a local notification. */
export interface Notifier {
  /** May show the system's prompt. */
  requestPermission(): Promise<ReminderPermission>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Replaces the schedule with one reminder a day at the wall-clock `time`. */
  schedule(time: LocalTime, options?: { skipToday: boolean }): Promise<void>;
  cancel(): Promise<void>;
  /** Opens the system page where the learner can allow notifications. */
  openSystemSettings(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns a function that unsubscribes. */
  onTap(listener: () => void): () => void;
}
