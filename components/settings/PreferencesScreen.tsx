import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { DividedCard, Section } from '@/components/common/Section';
import { RestoreCodeRow } from '@/components/languages/RestoreCodeRow';
import { RestoreRow } from '@/components/languages/RestoreRow';
import { ReminderRows } from '@/components/word/ReminderRows';
import { SPACING } from '@/constants/theme';
import { usePreference } from '@/hooks/use-preference';

import { DeleteProgressRow } from './DeleteProgressRow';
import { SpeechRateRow } from './SpeechRateRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesScreen(): ReactNode {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Screen title="Settings">
      <Section title="General">
        <DividedCard>
          <Row icon="translate" hue="blue" title="Interface language" subtitle="English" />
          <View>
            <Row
              icon="palette-outline"
              hue="indigo"
              title="Appearance"
              subtitle="Light, dark or as your phone is set"
            />
            <View style={styles.chips}>
              <ChipGroup
                label="Appearance"
                options={APPEARANCE_OPTIONS}
                selectedValue={appearance}
                onSelect={setAppearance}
              />
            </View>
          </View>
          <SpeechRateRow />
        </DividedCard>
      </Section>
      <Section title="Word of the Day">
        <ReminderRows />
      </Section>
      <Section title="Purchases">
        <DividedCard>
          <RestoreCodeRow />
          <RestoreRow />
        </DividedCard>
      </Section>
      <Section title="Your data">
        <DividedCard>
          <Row
            icon="cellphone-arrow-down"
            hue="blue"
            title="Move to a new phone"
            subtitle="Send or bring in your progress"
            onPress={() => router.navigate('/settings/transfer')}
          />
          <Row
            icon="shield-lock-outline"
            title="Privacy"
            subtitle="What stays here and what is sent"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <DeleteProgressRow />
        </DividedCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
