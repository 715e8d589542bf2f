import type { ReactNode } from 'react';

import { LEVELS, type Level } from '@/types/language';

import { ChipGroup } from './ChipGroup';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: level }));

interface Props {
  selectedLevel: Level;
  onSelect: (level: Level) => void;
}

export function LevelChips({ selectedLevel, onSelect }: Props): ReactNode {
  return (
    <ChipGroup
      label="Level"
      options={LEVEL_OPTIONS}
      selectedValue={selectedLevel}
      onSelect={onSelect}
    />
  );
}
