import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

export function SendButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label="Send"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.centered}
    >
      <View style={[styles.centered, styles.disc, isDisabled && styles.disabledDisc]}>
        <Icon name="arrow-up" size={22} color={isDisabled ? palette.outline : palette.onPrimary} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: RADIUS.pill, backgroundColor: palette.primary },
  disabledDisc: { backgroundColor: palette.panel },
}));
