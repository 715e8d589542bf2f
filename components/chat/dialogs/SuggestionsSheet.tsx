import type { ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { DividedCard, Section } from '@/components/common/Section';
import { GlossedLines } from '@/components/common/SentenceView';
import { Sheet } from '@/components/common/Sheet';
import { usePalette } from '@/hooks/use-palette';
import { useThread } from '@/hooks/use-thread';
import { listSuggestions } from '@/rules/chat-reply';
import type { GlossedText, Scenario } from '@/types/pack';

interface Props {
  scenario: Scenario;
  onPick: (text: string) => void;
  onClose: () => void;
}

function PhraseChoices({
  title,
  phrases,
  onPick,
}: {
  title: string;
  phrases: GlossedText[];
  onPick: Props['onPick'];
}): ReactNode {
  const palette = usePalette();
  if (phrases.length === 0) return null;
  return (
    <Section title={title}>
      <DividedCard>
        {phrases.map((phrase, index) => (
          <Row
            key={index}
            title={<GlossedLines sentence={phrase} sourceId={phrase.text} />}
            trailing={<Icon name="plus" color={palette.primary} />}
            onPress={() => onPick(phrase.text)}
          />
        ))}
      </DividedCard>
    </Section>
  );
}

export function SuggestionsSheet({ scenario, onPick, onClose }: Props): ReactNode {
  const suggestions = listSuggestions(
    scenario,
    useThread((state) => state.messages),
  );
  const phrases = scenario.phrases.filter(
    (phrase) => !suggestions.some(({ text }) => text === phrase.text),
  );
  return (
    <Sheet title="What could I say?" onClose={onClose}>
      <PhraseChoices title="Suggested replies" phrases={suggestions} onPick={onPick} />
      <PhraseChoices title="Useful here" phrases={phrases} onPick={onPick} />
    </Sheet>
  );
}
