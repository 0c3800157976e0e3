import type { Page } from '@playwright/test';

import { clipListSchema, sessionSchema, type Clip, type Session } from '../src/domain/records';
import { createRecordCodec } from '../src/services/recordCodec';
import { getKey } from '../src/services/storageKeys';
import { DATABASE_NAME } from '../src/web/storage/database';

export interface StoredSession extends Session {
  /** The saved clips, in time order. */
  clips: Clip[];
}

/** Returns every record of the app, which must have been launched in `page`. */
function readRecords(page: Page): Promise<[key: string, text: string][]> {
  return page.evaluate(
    (databaseName) =>
      new Promise<[string, string][]>((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onupgradeneeded = () => openRequest.transaction?.abort();
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('records');
          const keys = transaction.objectStore('records').getAllKeys();
          const texts = transaction.objectStore('records').getAll();
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () =>
            resolve(keys.result.map((key, index) => [String(key), texts.result[index]]));
          openRequest.result.close();
        };
      }),
    DATABASE_NAME,
  );
}

/** Returns the stored sessions, newest first. Throws on an unreadable record. */
export async function readStoredSessions(page: Page): Promise<StoredSession[]> {
  const records = new Map(await readRecords(page));
  const sessionKeys = [...records.keys()].filter((key) => key.startsWith(getKey('session', '')));
  return sessionKeys.reverse().map((key) => {
    const session = createRecordCodec(sessionSchema).parse(records.get(key));
    const clipsText = session && records.get(getKey('clips', session.id));
    const entries = clipsText ? createRecordCodec(clipListSchema).parse(clipsText) : [];
    if (!session || !entries) throw new Error(`Record "${key}" or its clip list is unreadable.`);
    return { ...session, clips: entries.filter((entry) => entry.state === 'saved') };
  });
}

export async function readLatestSession(page: Page): Promise<StoredSession> {
  const [session] = await readStoredSessions(page);
  if (!session) throw new Error('No session is stored.');
  return session;
}
