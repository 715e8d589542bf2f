import type { LocalTime } from '@/utils/dates';

export interface TimePickerProps {
  initialTime: LocalTime;
  onPick: (time: LocalTime) => void;
  /** Called after `onPick`, or alone when the picker closes without a time. */
  onClose: () => void;
}
