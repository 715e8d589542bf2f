import dayjs from 'dayjs';

import { OWNER_IDENTITY, PAID_LANGUAGE_CODES } from '@/dev/test-identity';
import type { KeyValueStore } from '@/storage/key-value-store';
import { openStorage, type AppStorage } from '@/storage/open-storage';
import { writeProfileSnapshot } from '@/storage/profile-snapshot';
import type { ChatMessage, Conversation } from '@/types/chat';
import type { Pack } from '@/types/pack';
import { hashText } from '@/utils/text';

import type { SampleProfile } from './sample-profiles';
import { createSampleCorrection, createSampleSnapshot, takeCyclically } from './sample-snapshot';

const MESSAGES_PER_CORRECTION = 8;

/** Ids as long as real ones, so that stored sizes are realistic. */
function createIdSequence(): () => string {
  let count = 0;
  return () => `00000000-0000-4000-9000-${String((count += 1)).padStart(12, '0')}`;
}

function addCorrections(messages: ChatMessage[], { lessons }: Pack): ChatMessage[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    if (index % MESSAGES_PER_CORRECTION > 1 || previous?.role !== 'learner') return message;
    const lessonId = lessons[hashText(message.id) % lessons.length]?.id;
    return { ...message, correction: { ...createSampleCorrection(previous.text), lessonId } };
  });
}

/** The conversation at `index` has the id `<language code>-sample-<index>`. */
async function writeConversations(
  { chats }: AppStorage,
  pack: Pack,
  { conversationSizes: sizes = [], hasCorrections }: SampleProfile,
  now: Date,
): Promise<void> {
  const createId = createIdSequence();
  const conversations: Conversation[] = [];
  for (const [index, scenario] of takeCyclically(pack.scenarios, sizes.length).entries()) {
    const id = `${pack.languageCode}-sample-${index}`;
    const createdAt = dayjs(now)
      .subtract(index + 1, 'day')
      .toISOString();
    const messages = takeCyclically(scenario.dialogue, sizes[index] ?? 0).map(
      ({ role, text, reading }): ChatMessage => ({
        id: createId(),
        role,
        text,
        reading,
        status: 'sent',
        createdAt,
      }),
    );
    await chats.openMessages(id).fill(hasCorrections ? addCorrections(messages, pack) : messages);
    conversations.unshift({
      id,
      languageCode: pack.languageCode,
      scenarioId: scenario.id,
      level: scenario.level,
      createdAt,
      updatedAt: createdAt,
      messageCount: messages.length,
      goalsMet: [],
      isDeleted: false,
    });
  }
  await chats.openConversations(pack.languageCode).fill(conversations);
}

/** Replaces all the app's data in `store` with a generated learner of `pack`'s language. */
export async function writeSampleProfile(
  store: KeyValueStore,
  pack: Pack,
  profile: SampleProfile,
  now: Date,
): Promise<void> {
  for (const key of await store.getAllKeys()) {
    if (key.startsWith('verbena/')) await store.removeItem(key);
  }
  const storage = await openStorage(store, () => undefined);
  await writeProfileSnapshot(storage, createSampleSnapshot(pack, profile, now), createIdSequence());
  await writeConversations(storage, pack, profile, now);
  if (!profile.ownsEveryLanguage) return;

  const purchase = { state: 'owned', ownedAt: now.toISOString() } as const;
  await storage.database.transact((transaction) => {
    storage.device.identity.write(transaction, OWNER_IDENTITY);
    storage.device.ownership.write(
      transaction,
      Object.fromEntries(PAID_LANGUAGE_CODES.map((code) => [code, purchase])),
    );
  });
}
