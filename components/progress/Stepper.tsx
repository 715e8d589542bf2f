import type { ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { HStack, VStack } from '@/components/common/Stack';

interface Props {
  label: string;
  /** What one step moves by, for screen readers: "day", "month". */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, unit, value, min, max, onChange }: Props): ReactNode {
  return (
    <HStack>
      <IconAction
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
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
        onPress={() => onChange(value + 1)}
      />
    </HStack>
  );
}
