import type { ReactNode } from 'react';

import { PillButton } from '@/components/common/PillButton';
import { Sheet } from '@/components/common/Sheet';
import type { LocalTime } from '@/utils/dates';

import type { TimePickerProps } from './time-picker-props';

interface Props extends Omit<TimePickerProps, 'initialTime'> {
  time: LocalTime;
  children: ReactNode;
}

/** The sheet around a time control. Its Set button picks `time`. */
export function TimeSheet({ time, onPick, onClose, children }: Props): ReactNode {
  function confirmTime(): void {
    onPick(time);
    onClose();
  }

  return (
    <Sheet
      title="Reminder time"
      footer={<PillButton label="Set" onPress={confirmTime} />}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
