import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEV_SETTINGS_KEY, devSettingsSchema, type DevSettings } from './dev-settings';

export async function readDevSettings(): Promise<DevSettings> {
  return devSettingsSchema.parse(
    JSON.parse((await AsyncStorage.getItem(DEV_SETTINGS_KEY)) ?? '{}'),
  );
}

export function writeDevSettings(settings: DevSettings): Promise<void> {
  return AsyncStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings));
}
