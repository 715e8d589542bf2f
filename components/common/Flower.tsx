import type { ReactNode } from 'react';
import { Image } from 'react-native';

/** The white verbena flower of the app's icon. */
export function Flower({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('@/assets/flower.png')}
      style={{ width: size, height: size }}
    />
  );
}
