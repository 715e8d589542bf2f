import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/icon';

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 20 }: Props): ReactNode {
  // The glyph is empty until its font loads. Reserving its space keeps the text beside it from rewrapping.
  return (
    <View style={{ minWidth: size, minHeight: size }}>
      <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />
    </View>
  );
}
