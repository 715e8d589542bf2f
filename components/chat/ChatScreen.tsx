import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import { IconAction } from '@/components/common/IconAction';
import { Screen } from '@/components/common/Screen';
import { usePack } from '@/hooks/use-course';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import type { OpenConversation } from '@/hooks/use-thread';
import { findWord } from '@/rules/pack-lookup';

import { ChatSheet, type ChatSheetRequest } from './dialogs/ChatSheet';
import { GoalBar } from './GoalBar';
import { Composer, type ComposerHandle } from './input/Composer';
import { ReplyAnnouncer } from './message/ReplyAnnouncer';
import { Thread, type ThreadHandle } from './message/Thread';

export function ChatScreen({ conversation, scenario }: OpenConversation): ReactNode {
  const [sheet, setSheet] = useState<ChatSheetRequest | null>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const threadRef = useRef<ThreadHandle>(null);
  const word = findWord(usePack(), conversation.wordId);
  // On a small phone the keyboard leaves little room for the thread.
  const showsGoals = !useIsKeyboardVisible() && scenario.goals.length > 0;
  const actions = (
    <>
      <IconAction
        icon="tune-variant"
        label="Chat options"
        onPress={() => setSheet({ kind: 'options' })}
      />
      <IconAction
        label="Finish"
        color="primary"
        onPress={() => router.navigate(`/recap/${conversation.id}`)}
      />
    </>
  );
  return (
    <Screen
      title={scenario.title}
      subtitle={`With ${scenario.partner.name}`}
      actions={actions}
      hasOwnScrolling
    >
      {showsGoals && <GoalBar conversation={conversation} scenario={scenario} />}
      <Thread ref={threadRef} scenario={scenario} word={word} onOpenSheet={setSheet} />
      <Composer
        ref={composerRef}
        onOpenSheet={setSheet}
        onSent={() => threadRef.current?.scrollToLatest()}
      />
      <ReplyAnnouncer partnerName={scenario.partner.name} />
      {sheet && (
        <ChatSheet
          request={sheet}
          scenario={scenario}
          onUseText={(text) => composerRef.current?.appendText(text)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
