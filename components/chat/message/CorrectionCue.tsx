import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconAction } from '@/components/common/IconAction';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/use-palette';

/** Floats at the top of the thread while a new correction is out of view above it. */
export function CorrectionCue({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cue}>
      <IconAction
        icon="arrow-up"
        label="See your correction"
        showsLabel
        color="help"
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cue: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.helpMark,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));
