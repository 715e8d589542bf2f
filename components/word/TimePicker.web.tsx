import { useState, type ReactNode } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Label } from '@/components/common/Label';
import { DividedCard } from '@/components/common/Section';
import { Stepper } from '@/components/common/Stepper';
import { formatTime, parseTime } from '@/utils/dates';

import type { TimePickerProps } from './time-picker-props';
import { TimeSheet } from './TimeSheet';

const MINUTE_STEP = 5;
const PRESET_TIMES = [
  { value: '09:00', label: 'Morning' },
  { value: '13:00', label: 'Midday' },
  { value: '19:00', label: 'Evening' },
];

/** @react-native-community/datetimepicker has no web implementation. */
export function TimePicker({ initialTime, onPick, onClose }: TimePickerProps): ReactNode {
  const [time, setTime] = useState(initialTime);
  const { hour, minute } = parseTime(time);

  return (
    <TimeSheet time={time} onPick={onPick} onClose={onClose}>
      <Label variant="display" isCentered>
        {time}
      </Label>
      <ChipGroup
        label="Time of day"
        options={PRESET_TIMES}
        selectedValue={time}
        onSelect={setTime}
      />
      <DividedCard>
        <Stepper
          label={`Hour: ${hour}`}
          unit="hour"
          value={hour}
          min={0}
          max={23}
          onChange={(newHour) => setTime(formatTime(newHour, minute))}
        />
        <Stepper
          label={`Minute: ${minute}`}
          unit={`${MINUTE_STEP} minutes`}
          value={minute}
          min={0}
          max={60 - MINUTE_STEP}
          step={MINUTE_STEP}
          onChange={(newMinute) => setTime(formatTime(hour, newMinute))}
        />
      </DividedCard>
    </TimeSheet>
  );
}
