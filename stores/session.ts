import { getLanguageCodeOfId } from '@/rules/pack-lookup';
import { createRestoreCode } from '@/rules/restore-code';
import type { Services } from '@/services/Services';
import type { AppStorage } from '@/storage/open-storage';
import { RESTORE_CODE_LENGTH, type Identity } from '@/types/purchase';
import { runInBackground } from '@/utils/async';
import { createLazyMap, type LazyMap } from '@/utils/lazy-map';

import { loadActivityStore, type ActivityStore } from './activity-store';
import { createCallBackend } from './call-backend';
import { loadConversationStore, type ConversationStore } from './conversation-store';
import { loadCourseStore, type CourseStore } from './course-store';
import { loadPhraseStore, type PhraseStore } from './phrase-store';
import { loadPurchaseStore, type PurchaseStore } from './purchase-store';
import { createReminderStore, type ReminderStore } from './reminder-store';
import { createSaveStore, type SaveStore } from './save-store';
import { loadSettingsStore, type SettingsStore } from './settings-store';
import { createSpeechStore, type SpeechStore } from './speech-store';
import type { StoreContext } from './store-context';
import { loadThreadStore, type ThreadStore } from './thread-store';
import { createTodayStore, type TodayStore } from './today-store';
import { loadWordStore, type WordStore } from './word-store';

/** What Home needs of one language. */
export interface LanguageStores {
  courseStore: CourseStore;
  wordStore: WordStore;
}

/** The stores over one opened storage. An import or a deletion ends the session and opens a new one. */
export interface Session extends StoreContext {
  identity: Identity;
  activityStore: ActivityStore;
  purchaseStore: PurchaseStore;
  reminderStore: ReminderStore;
  saveStore: SaveStore;
  settingsStore: SettingsStore;
  speechStore: SpeechStore;
  todayStore: TodayStore;
  /** These three are keyed by language code. */
  languageStores: LazyMap<LanguageStores>;
  phraseStores: LazyMap<PhraseStore>;
  conversationStores: LazyMap<ConversationStore>;
  /** Keyed by conversation id. */
  threadStores: LazyMap<ThreadStore>;
  close(): Promise<void>;
}

async function loadIdentity(
  { database, device }: AppStorage,
  { random }: Services,
): Promise<Identity> {
  const storedIdentity = await device.identity.read();
  if (storedIdentity) return storedIdentity;
  const identity = {
    installId: random.createId(),
    restoreCode: createRestoreCode(random.createBytes(RESTORE_CODE_LENGTH)),
  };
  await database.transact((transaction) => device.identity.write(transaction, identity));
  return identity;
}

export async function openSession(services: Services, storage: AppStorage): Promise<Session> {
  const identity = await loadIdentity(storage, services);
  const saveStore = createSaveStore(storage.database);
  const context = {
    services,
    storage,
    save: saveStore.getState().save,
    callBackend: createCallBackend(services, identity),
  };
  const [settingsStore, purchaseStore, activityStore] = await Promise.all([
    loadSettingsStore(context),
    loadPurchaseStore(context),
    loadActivityStore(context),
  ]);
  const reminderStore = createReminderStore(context, settingsStore);
  const speechStore = createSpeechStore(services.speech, settingsStore);
  const todayStore = createTodayStore(services.clock);

  const languageStores = createLazyMap(async (code): Promise<LanguageStores> => {
    // The word history is read while the pack loads.
    const loadingCourseStore = loadCourseStore(context, activityStore, code);
    const wordStore = await loadWordStore(context, loadingCourseStore, purchaseStore, code);
    return { courseStore: await loadingCourseStore, wordStore };
  });
  const phraseStores = createLazyMap((code) => loadPhraseStore(context, code));
  const conversationStores = createLazyMap((code) => loadConversationStore(context, code));
  const threadStores = createLazyMap(async (conversationId) => {
    const code = getLanguageCodeOfId(conversationId);
    const { courseStore } = await languageStores.load(code);
    return loadThreadStore(
      context,
      courseStore,
      await conversationStores.load(code),
      conversationId,
    );
  });

  function handleForeground(): void {
    todayStore.getState().trackDate();
    runInBackground('Syncing the reminder', reminderStore.getState().syncWithSystem());
    runInBackground('Checking purchases', purchaseStore.getState().checkPendingPurchases());
  }
  handleForeground();
  const removeLifecycleListener = services.lifecycle.onChange((isForeground) => {
    if (isForeground) handleForeground();
    else speechStore.getState().stop();
  });

  return {
    ...context,
    identity,
    activityStore,
    purchaseStore,
    reminderStore,
    saveStore,
    settingsStore,
    speechStore,
    todayStore,
    languageStores,
    phraseStores,
    conversationStores,
    threadStores,

    async close() {
      removeLifecycleListener();
      todayStore.getState().stopTracking();
      speechStore.getState().stop();
      await storage.database.close();
      // Saves that were waiting for a retry now reject against the closed database.
      saveStore.getState().retrySaves();
    },
  };
}
