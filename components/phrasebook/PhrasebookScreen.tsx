import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { IconAction } from '@/components/common/IconAction';
import { LoadingScreen } from '@/components/common/MessageScreen';
import { PillButton } from '@/components/common/PillButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SearchableList } from '@/components/common/SearchableList';
import { SpeakButton } from '@/components/common/SpeakButton';
import { SpokenText } from '@/components/common/SpokenText';
import { HStack } from '@/components/common/Stack';
import { useLanguage } from '@/hooks/use-course';
import {
  useAddPhrase,
  useLoadedPhrasebook,
  usePhrasebook,
  type PhraseStore,
} from '@/hooks/use-phrasebook';
import { useToast } from '@/hooks/use-toast';
import { createSearchIndex } from '@/rules/search';
import type { PhraseEntry } from '@/types/phrase';
import { runInBackground } from '@/utils/async';
import { formatCount } from '@/utils/format';

import { PhraseEditor } from './PhraseEditor';

const TITLE = 'Phrasebook';
const searchIndex = createSearchIndex<PhraseEntry>(
  ({ phrase, meaning, note }) => `${phrase} ${meaning} ${note}`,
);

interface PhraseRowProps {
  entry: PhraseEntry;
  onEdit: (entry: PhraseEntry) => void;
  onDelete: (entry: PhraseEntry) => void;
}

function PhraseRow({ entry, onEdit, onDelete }: PhraseRowProps): ReactNode {
  const { id, phrase, meaning, note } = entry;
  return (
    <Row
      title={<SpokenText sourceId={id} text={phrase} isBold isRowTitle />}
      subtitle={[meaning, note].filter(Boolean).join('\n') || undefined}
      onPress={() => onEdit(entry)}
      control={
        <HStack>
          <SpeakButton sourceId={id} text={phrase} subject={phrase} />
          <IconAction
            icon="trash-can-outline"
            label={`Delete ${phrase}`}
            onPress={() => onDelete(entry)}
          />
        </HStack>
      }
    />
  );
}

function Phrasebook({ store }: { store: PhraseStore }): ReactNode {
  const { englishName } = useLanguage();
  const { phrases, putPhrase, deletePhrase } = usePhrasebook(store);
  const addPhrase = useAddPhrase();
  const showToast = useToast();
  const [editedEntry, setEditedEntry] = useState<PhraseEntry | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  function deleteWithUndo(entry: PhraseEntry): void {
    const action = {
      label: 'Undo',
      onPress: () => runInBackground('Restoring a phrase', putPhrase(entry)),
    };
    runInBackground(
      'Deleting a phrase',
      deletePhrase(entry.id).then(() => showToast({ message: 'Phrase deleted', action })),
    );
  }

  return (
    <>
      <Screen
        title={TITLE}
        subtitle={`${englishName} · ${formatCount(phrases.length, 'phrase')}`}
        hasOwnScrolling={phrases.length > 0}
        footer={<PillButton label="Add a phrase" icon="plus" onPress={() => setIsAdding(true)} />}
      >
        {phrases.length === 0 ? (
          <EmptyState
            icon="bookmark-outline"
            hue="teal"
            title="Your phrasebook is empty — save phrases from chats or add your own"
          />
        ) : (
          <SearchableList
            searchLabel="Search phrases"
            index={searchIndex}
            items={phrases}
            renderItem={(entry) => (
              <PhraseRow entry={entry} onEdit={setEditedEntry} onDelete={deleteWithUndo} />
            )}
          />
        )}
      </Screen>
      {isAdding && (
        <PhraseEditor
          title="New phrase"
          initialFields={{}}
          onSave={addPhrase}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedEntry && (
        <PhraseEditor
          title="Edit phrase"
          initialFields={editedEntry}
          onSave={(fields) => putPhrase({ ...editedEntry, ...fields })}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}

export function PhrasebookScreen(): ReactNode {
  const { value: store, retry } = useLoadedPhrasebook();
  return store ? <Phrasebook store={store} /> : <LoadingScreen title={TITLE} retry={retry} />;
}
