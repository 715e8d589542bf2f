import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

import { runInBackground } from './async';

export function playHaptic(kind: 'success' | 'warning'): void {
  if (Platform.OS === 'web') return;
  const type =
    kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning;
  runInBackground('Playing a haptic', notificationAsync(type));
}
