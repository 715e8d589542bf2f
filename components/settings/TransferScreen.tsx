import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';

import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export function TransferScreen(): ReactNode {
  return (
    <Screen title="Move to a new phone">
      <Section title="On your old phone">
        <ExportCard />
      </Section>
      <Section title="On your new phone">
        <ImportCard />
      </Section>
    </Screen>
  );
}
