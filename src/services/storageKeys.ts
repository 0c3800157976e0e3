import type { KeyValueStore } from '../ports/storage';

export const SETTINGS_KEY = 'settings';
/** Exists only for a moment, before a deletion. */
export const WRITE_CHECK_KEY = 'write-check';

/** `recovery` marks a session that launch recovery has not checked; its value is unused. */
type KeyKind = 'session' | 'timeline' | 'clips' | 'recovery';

export function getKey(kind: KeyKind, sessionId: string): string {
  return `${kind}/${sessionId}`;
}

/** IDs sort by start time. The suffix keeps them unique when the wall clock is set back. */
export function createSessionId(startedAt: string): string {
  return `${startedAt.replace(/\W/g, '')}-${Math.random().toString(36).slice(2, 8)}`;
}

/** Returns the IDs of the sessions that have a key of `kind`, newest first. */
export async function listSessionIds(
  keyValueStore: KeyValueStore,
  kind: KeyKind,
  { beforeId, limit }: { beforeId?: string | null; limit?: number } = {},
): Promise<string[]> {
  const prefix = getKey(kind, '');
  const beforeKey = beforeId ? getKey(kind, beforeId) : undefined;
  const keys = await keyValueStore.listKeys(prefix, { beforeKey, limit });
  return keys.map((key) => key.slice(prefix.length));
}
