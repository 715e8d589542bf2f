import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const PETAL_PATH = 'M0-7C-5-13-21-24-20-36C-19-47-7-50 0-42C7-50 19-47 20-36C21-24 5-13 0-7Z';
const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** The verbena flower, as in the app's icon. */
export function Flower({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -52 100 100">
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} fill={color} transform={`rotate(${angle})`} />
      ))}
    </Svg>
  );
}
