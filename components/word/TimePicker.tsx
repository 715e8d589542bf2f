import type { ReactNode } from 'react';
import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { formatTime, parseTime, type LocalTime } from '@/utils/dates';

registerTranslation('en', en);

interface Props {
  time: LocalTime;
  onPick: (time: LocalTime) => void;
  onClose: () => void;
}

export default function TimePicker({ time, onPick, onClose }: Props): ReactNode {
  const { hour, minute } = parseTime(time);
  return (
    <TimePickerModal
      visible
      locale="en"
      label="Reminder time"
      confirmLabel="Set"
      use24HourClock
      hours={hour}
      minutes={minute}
      onDismiss={onClose}
      onConfirm={({ hours, minutes }) => {
        onPick(formatTime(hours, minutes));
        onClose();
      }}
    />
  );
}
