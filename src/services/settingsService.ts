import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { settingsSchema, type Language, type Settings } from '../domain/records';
import type { KeyValueStore } from '../ports/storage';
import type { SettingsService } from './appServices';
import { createErrorLogger } from './errorLogger';
import { createRecordCodec } from './recordCodec';
import { SETTINGS_KEY } from './storageKeys';

/** Only the user's choices are stored, so the language follows the device until one is chosen. */
const settingsCodec = createRecordCodec(settingsSchema.partial());

export async function createSettingsService(
  keyValueStore: KeyValueStore,
  deviceLanguage: Language,
): Promise<SettingsService> {
  const store = createStore<Settings>(() => ({
    soundMode: 'device',
    preventScreenOff: false,
    language: deviceLanguage,
    defaultCamera: 'front',
    disclaimerSeen: false,
    toneNoticeSeen: false,
  }));
  const runExclusive = pLimit(1);
  let unsavedChanges: Partial<Settings> = {};

  async function readStoredSettings(): Promise<Partial<Settings>> {
    const [text] = await keyValueStore.getMany([SETTINGS_KEY]);
    return settingsCodec.parse(text) ?? {};
  }

  /** Merges into the stored record, which another tab or a failed first read leaves unknown. */
  async function saveChanges(changes: Partial<Settings>): Promise<void> {
    unsavedChanges = { ...unsavedChanges, ...changes };
    const text = settingsCodec.serialize({ ...(await readStoredSettings()), ...unsavedChanges });
    await keyValueStore.setMany([[SETTINGS_KEY, text]]);
    unsavedChanges = {};
  }

  await readStoredSettings().then(store.setState, createErrorLogger('readStoredSettings'));

  return {
    store,
    updateSettings(changes) {
      store.setState(changes);
      return runExclusive(saveChanges, changes);
    },
  };
}
