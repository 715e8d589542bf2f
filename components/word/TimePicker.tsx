import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DARK_PALETTE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useToast } from '@/hooks/use-toast';
import { toUtcInstant, toUtcTime } from '@/utils/dates';
import { logFailure } from '@/utils/logger';

import type { TimePickerProps } from './time-picker-props';
import { TimeSheet } from './TimeSheet';

/** The platform's time picker, open while it is mounted. It follows the 12 or 24-hour setting. */
export function TimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}

function IosTimeSheet({ initialTime, onPick, onClose }: TimePickerProps): ReactNode {
  const palette = usePalette();
  const [time, setTime] = useState(initialTime);

  return (
    <TimeSheet time={time} onPick={onPick} onClose={onClose}>
      <DateTimePicker
        testID="time-wheel"
        mode="time"
        display="spinner"
        timeZoneName="UTC"
        value={toUtcInstant(time)}
        themeVariant={palette === DARK_PALETTE ? 'dark' : 'light'}
        onValueChange={(_, instant) => setTime(toUtcTime(instant))}
        style={styles.wheel}
      />
    </TimeSheet>
  );
}

/**
 * Uses the imperative API. The library's component calls `open` again whenever a callback prop
 * changes, which resets the dialog's selection to `initialTime`.
 */
function AndroidTimeDialog({ initialTime, onPick, onClose }: TimePickerProps): ReactNode {
  const showToast = useToast();

  const handleConfirm = useEffectEvent((instant: Date) => {
    onPick(toUtcTime(instant));
    onClose();
  });
  const handleDismiss = useEffectEvent(onClose);
  const handleError = useEffectEvent((error: Error) => {
    logFailure('Opening the time picker', error);
    showToast({ message: 'The clock didn’t open. Please try again.' });
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: 'UTC',
      value: toUtcInstant(initialTime),
      onValueChange: (_, instant) => handleConfirm(instant),
      onDismiss: () => handleDismiss(),
      onError: (error) => handleError(error),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time').catch((error: unknown) =>
        logFailure('Dismissing the time picker', error),
      );
    };
  }, [initialTime]);

  return null;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
