import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/types/icon';

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 20 }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}
