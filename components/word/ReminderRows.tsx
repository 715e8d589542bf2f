import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { DividedCard } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useReminder } from '@/hooks/use-reminder';

import { TimePicker } from './TimePicker';

export function ReminderRows(): ReactNode {
  const reminder = useReminder();
  const [setEnabled] = useAsyncAction(reminder.setEnabled);
  const [setTime] = useAsyncAction(reminder.setTime);
  const [openSystemSettings] = useAsyncAction(reminder.openSystemSettings);
  const [isPickingTime, setIsPickingTime] = useState(false);
  return (
    <>
      <DividedCard>
        <View>
          <SwitchRow
            icon="bell-outline"
            hue="amber"
            title="Daily reminder"
            subtitle="At most once a day"
            isOn={reminder.isEnabled}
            onChange={setEnabled}
          />
          {reminder.problem && (
            <View style={styles.problem}>
              {reminder.problem === 'denied' ? (
                <Notice
                  tone="warning"
                  message="Reminders are off in system settings"
                  action={{ label: 'Open settings', onPress: openSystemSettings }}
                />
              ) : (
                <Notice tone="warning" message="Reminders work only in the installed phone app." />
              )}
            </View>
          )}
        </View>
        <Row
          icon="clock-outline"
          hue="blue"
          title="Reminder time"
          subtitle={reminder.time}
          onPress={() => setIsPickingTime(true)}
        />
      </DividedCard>
      {isPickingTime && (
        <TimePicker
          initialTime={reminder.time}
          onPick={setTime}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
