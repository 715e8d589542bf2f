import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import { IconDisc } from '@/components/common/IconDisc';
import type { Hue } from '@/constants/theme';
import { LANGUAGES } from '@/content/languages';
import { usePalette } from '@/hooks/use-palette';
import { useOwnership } from '@/hooks/use-purchases';
import { getOwnershipState } from '@/rules/access';
import type { Language } from '@/types/language';
import type { OwnershipState } from '@/types/purchase';
import { formatPrice } from '@/utils/format';

const EMBLEM_HUES: Hue[] = ['orange', 'blue', 'rose', 'amber', 'green', 'pink', 'indigo', 'teal'];

interface EmblemProps {
  language: Language;
  size?: number;
  /** Shows a spinner in the emblem's place. */
  isLoading?: boolean;
}

export function LanguageEmblem({ language, size = 40, isLoading }: EmblemProps): ReactNode {
  const palette = usePalette();
  if (isLoading)
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.primary}
        style={{ width: size, height: size }}
      />
    );
  return (
    <IconDisc
      letter={language.emblem}
      hue={EMBLEM_HUES[LANGUAGES.indexOf(language) % EMBLEM_HUES.length]}
      size={size}
      isRound
    />
  );
}

export function OwnershipBadge({ language }: { language: Language }): ReactNode {
  const badges: Record<OwnershipState, BadgeProps> = {
    free: { label: 'Free', hue: 'green' },
    owned: { label: 'Owned', hue: 'purple' },
    pending: { label: 'Pending', hue: 'amber', icon: 'clock-outline' },
    locked: { label: `Locked · ${formatPrice(language.priceCents ?? 0)}`, hue: 'slate' },
  };
  return <Badge {...badges[getOwnershipState(language, useOwnership())]} />;
}
