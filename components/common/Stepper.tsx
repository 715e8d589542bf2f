import type { ReactNode } from 'react';

import { IconAction } from './IconAction';
import { Label } from './Label';
import { HStack, VStack } from './Stack';

interface Props {
  label: string;
  /** What one step moves by, for screen readers: "day", "month". */
  unit: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, unit, value, min, max, step = 1, onChange }: Props): ReactNode {
  return (
    <HStack>
      <IconAction
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <VStack fills>
        <Label aria-live="polite" variant="strong" isCentered>
          {label}
        </Label>
      </VStack>
      <IconAction
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </HStack>
  );
}
