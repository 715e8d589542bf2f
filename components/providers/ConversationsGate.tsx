import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/common/MessageScreen';
import { ConversationStoreContext, useLoadedConversations } from '@/hooks/use-conversations';

import { CourseGate } from './CourseGate';

interface Props {
  title: string;
  languageCode?: string;
  children: ReactNode;
}

function ConversationsLoader({ title, children }: Props): ReactNode {
  const { value: store, retry } = useLoadedConversations();
  if (!store) return <LoadingScreen title={title} retry={retry} />;
  return <ConversationStoreContext value={store}>{children}</ConversationStoreContext>;
}

/** A CourseGate that also loads the language's list of conversations. */
export function ConversationsGate({ title, languageCode, children }: Props): ReactNode {
  return (
    <CourseGate title={title} languageCode={languageCode}>
      <ConversationsLoader title={title}>{children}</ConversationsLoader>
    </CourseGate>
  );
}
