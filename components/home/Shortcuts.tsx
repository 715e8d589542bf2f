import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Tile, TileGrid, type TileProps } from '@/components/common/Tile';
import { useDeck } from '@/hooks/use-course';
import { formatCount } from '@/utils/format';

function Shortcut({ href, ...tileProps }: TileProps & { href: Href }): ReactNode {
  return <Tile {...tileProps} onPress={() => router.navigate(href)} />;
}

export function Shortcuts({ hasFullAccess }: { hasFullAccess: boolean }): ReactNode {
  const dueCount = useDeck().due.length;
  const describe = (subtitle: string): string => (hasFullAccess ? subtitle : 'Locked');
  return (
    <TileGrid>
      <Shortcut
        href="/practice"
        icon="forum-outline"
        hue="purple"
        title="Practice"
        subtitle={describe('Have a chat')}
      />
      <Shortcut
        href="/review"
        icon="cards-outline"
        hue="rose"
        title="Review"
        subtitle={describe(dueCount > 0 ? `${formatCount(dueCount, 'card')} due` : 'Nothing due')}
      />
      <Shortcut
        href="/phrasebook"
        icon="bookmark-outline"
        hue="teal"
        title="Phrasebook"
        subtitle={describe('Your phrases')}
      />
      <Shortcut
        href="/progress"
        icon="chart-bar"
        hue="blue"
        title="Progress"
        subtitle="XP, grammar"
      />
    </TileGrid>
  );
}
