import { useState, type ReactNode } from 'react';
import { Button, Modal, Platform, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { loadPack } from '@/content/load-pack';
import type { DevSettings } from '@/dev/dev-settings';
import type { DevServices } from '@/dev/DevServices';
import { SAMPLE_PROFILES, type SampleProfile } from '@/dev/profiles/sample-profiles';
import { writeSampleProfile } from '@/dev/profiles/write-sample-profile';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import { formatRestoreCode } from '@/rules/restore-code';
import { runInBackground } from '@/utils/async';
import { toLocalDate } from '@/utils/dates';

/** Stops the app, runs `prepare`, and starts the app again with `settings`. */
export type RestartApp = (
  settings: DevSettings,
  prepare?: (services: DevServices) => Promise<void>,
) => Promise<void>;

const TAG_LABEL = process.env.EXPO_PUBLIC_HAS_MODEL ? 'Model partner' : 'Scripted partner';
const MAX_BROWSER_MESSAGE_COUNT = 10_000;

interface Props {
  settings: DevSettings;
  services: DevServices;
  restartApp: RestartApp;
}

export function DevPanel({ settings, services, restartApp }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { clockOffsetDays, notificationPermission } = settings;

  function changeSettings(change: Partial<DevSettings>, prepare?: Parameters<RestartApp>[1]): void {
    runInBackground('Restarting the app', restartApp({ ...settings, ...change }, prepare));
  }

  function loadProfile(profile: SampleProfile): void {
    const messageCount = (profile.conversationSizes ?? []).reduce((sum, size) => sum + size, 0);
    const usesLargeStore = Platform.OS === 'web' && messageCount > MAX_BROWSER_MESSAGE_COUNT;
    changeSettings({ usesLargeStore }, async ({ keyValueStore, clock }) =>
      writeSampleProfile(keyValueStore, await loadPack('es'), profile, clock.now()),
    );
  }

  function tapReminder(): void {
    setIsOpen(false);
    services.notifier.simulateTap();
  }

  return (
    <>
      <Pressable testID="dev-tag" role="button" onPress={() => setIsOpen(true)} style={styles.tag}>
        <Text style={styles.tagText}>{TAG_LABEL}</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.panel}>
          <Button title="Close the dev panel" color="#475569" onPress={() => setIsOpen(false)} />
          <Text>
            Restore {formatRestoreCode(OWNER_IDENTITY.restoreCode)} to own every language.
          </Text>
          <Text style={styles.heading}>Replace all data with a sample profile</Text>
          {Object.values(SAMPLE_PROFILES).map((profile) => (
            <Button
              key={profile.label}
              title={profile.label}
              onPress={() => loadProfile(profile)}
            />
          ))}
          <Text style={styles.heading}>Clock: {toLocalDate(services.clock.now())}</Text>
          <Button
            title="One day later"
            onPress={() => changeSettings({ clockOffsetDays: clockOffsetDays + 1 })}
          />
          <Button
            title="One day earlier"
            onPress={() => changeSettings({ clockOffsetDays: clockOffsetDays - 1 })}
          />
          <Button title="Real date" onPress={() => changeSettings({ clockOffsetDays: 0 })} />
          <Text style={styles.heading}>Notifications: {notificationPermission}</Text>
          <Button
            title="Switch the permission"
            onPress={() =>
              changeSettings({
                notificationPermission: notificationPermission === 'granted' ? 'denied' : 'granted',
              })
            }
          />
          <Button title="Tap the reminder" onPress={tapReminder} />
          {isOpen && <Text>Calls: {services.notifier.calls.join(', ')}</Text>}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: '#334155',
  },
  tagText: { color: '#FFFFFF', fontSize: 10, lineHeight: 14 },
  panel: { gap: 8, width: '100%', maxWidth: 420, alignSelf: 'center', padding: 16, paddingTop: 56 },
  heading: { marginTop: 12, fontWeight: '700' },
});
