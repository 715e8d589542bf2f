import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { usePreference } from '@/hooks/use-preference';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import { useSpeechControls } from '@/hooks/use-speech';
import { useReplyListener } from '@/hooks/use-thread';

/** Announces each new reply to screen readers, and plays it when auto-play is on. */
export function ReplyAnnouncer({ partnerName }: { partnerName: string }): ReactNode {
  const [autoPlaysReplies] = usePreference('autoPlaysReplies');
  const { play } = useSpeechControls();
  const [announcement, setAnnouncement] = useState('');
  useReplyListener(({ id, text, correction }) => {
    setAnnouncement(
      `${partnerName} says: ${text}${correction ? ` Corrected: ${correction.corrected}` : ''}`,
    );
    if (autoPlaysReplies) play(id, text);
  });
  useScreenReaderAnnouncement(announcement);
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="log" aria-live="polite" style={styles.hidden}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
