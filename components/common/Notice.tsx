import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useScreenReaderAnnouncement } from '@/hooks/use-screen-reader';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { Label } from './Label';
import type { ButtonAction } from './PillButton';
import { HStack, VStack } from './Stack';

const TONES = {
  info: { color: 'onPrimarySoft', background: 'primarySoft', icon: 'information-outline' },
  success: { color: 'success', background: 'successSoft', icon: 'check-circle-outline' },
  warning: { color: 'help', background: 'helpSoft', icon: 'alert-outline' },
} satisfies Record<string, { color: ColorName; background: ColorName; icon: IconName }>;

interface Props {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: IconName;
  action?: ButtonAction;
}

/** A message in the flow of a screen. A warning is also announced. */
export function Notice({ tone, message, title, icon, action }: Props): ReactNode {
  const palette = usePalette();
  const { color, background, icon: toneIcon } = TONES[tone];
  useScreenReaderAnnouncement(tone === 'warning' ? message : null);
  return (
    <HStack
      role={tone === 'warning' ? 'alert' : 'status'}
      gap="md"
      style={[styles.notice, { backgroundColor: palette[background] }]}
    >
      <Icon name={icon ?? toneIcon} size={22} color={palette[color]} />
      <VStack fills style={styles.body}>
        {title !== undefined && (
          <Label variant="strong" color={color}>
            {title}
          </Label>
        )}
        <Label variant="small">{message}</Label>
        {action && (
          <VStack style={styles.action}>
            <IconAction {...action} color="primary" />
          </VStack>
        )}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.base, padding: SPACING.md },
  body: { alignItems: 'flex-start' },
  // Cancels the button's padding, so that it aligns with the message.
  action: { marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
});
