import type { ReactNode } from 'react';

import { GrammarSheet } from '@/components/lesson/GrammarSheet';
import type { ChatMessage } from '@/types/chat';
import type { Lesson, Scenario } from '@/types/pack';

import { LookupSheet } from './LookupSheet';
import { MessageSheet } from './MessageSheet';
import { OptionsSheet } from './OptionsSheet';
import { SuggestionsSheet } from './SuggestionsSheet';

export type ChatSheetRequest =
  | { kind: 'message'; message: ChatMessage }
  | { kind: 'grammar'; lesson: Lesson }
  | { kind: 'suggestions' | 'lookup' | 'options' };

export type OpenSheet = (request: ChatSheetRequest) => void;

interface Props {
  request: ChatSheetRequest;
  scenario: Scenario;
  /** Puts text in the composer. */
  onUseText: (text: string) => void;
  onClose: () => void;
}

/** The one sheet open over the chat. It lives outside the list, whose rows unmount as they scroll. */
export function ChatSheet({ request, scenario, onUseText, onClose }: Props): ReactNode {
  function pickText(text: string): void {
    onUseText(text);
    onClose();
  }

  switch (request.kind) {
    case 'message':
      return <MessageSheet message={request.message} onClose={onClose} />;
    case 'grammar':
      return <GrammarSheet lesson={request.lesson} onClose={onClose} />;
    case 'suggestions':
      return <SuggestionsSheet scenario={scenario} onPick={pickText} onClose={onClose} />;
    case 'lookup':
      return <LookupSheet onPick={pickText} onClose={onClose} />;
    case 'options':
      return <OptionsSheet scenario={scenario} onClose={onClose} />;
  }
}
