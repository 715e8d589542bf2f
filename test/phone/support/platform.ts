import { Platform } from 'react-native';

/** Defines tests under one platform's preset only, so that the other reports none as skipped. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
