import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconAction } from '@/components/common/IconAction';
import { usePalette } from '@/hooks/use-palette';

/** A bar above the thread while a new correction is out of view. */
export function CorrectionCue({ onPress }: { onPress: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ backgroundColor: palette.helpMark }}>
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
