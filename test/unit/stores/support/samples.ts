import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadConversationState } from './actions';
import { AndroidStore } from './android-store';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../fixtures/storage');

export function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** A store that holds the frozen sample of `formatVersion`, which has every kind of key. */
export function createSampleStore(formatVersion = 1) {
  const values = Object.entries(JSON.parse(readFixture(`format-${formatVersion}.json`)));
  return new AndroidStore(new Map(values.map(([key, value]) => [key, JSON.stringify(value)])));
}

export async function readProfile(app) {
  const { settings, streak, activityDays, languages } = await app.state.exportProfile();
  return { settings, streak, activityDays, languages };
}

/** Each Spanish conversation with all its messages and its draft. */
export async function readConversations(app) {
  const { conversations } = await loadConversationState(app);
  return Promise.all(
    conversations.map(async (conversation) => {
      const thread = await app.session.threadStores.load(conversation.id);
      await thread.getState().loadEarlierMessages(Infinity);
      const { messages, draft } = thread.getState();
      return { ...conversation, messages, draft: draft.getText() };
    }),
  );
}

export async function readAllData(app) {
  return {
    identity: app.session.identity,
    ownership: app.session.purchaseStore.getState().ownership,
    profile: await readProfile(app),
    conversations: await readConversations(app),
  };
}
