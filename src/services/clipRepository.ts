import pLimit from 'p-limit';

import { clipListSchema, type Clip, type PendingClip } from '../domain/records';
import type { ClipFileInfo, ClipStorage, KeyValueStore } from '../ports/storage';
import { createRecordCodec } from './recordCodec';
import { getKey, listSessionIds } from './storageKeys';

type ClipEntry = Clip | PendingClip;

const clipListCodec = createRecordCodec(clipListSchema);

export type ClipRepository = ReturnType<typeof createClipRepository>;

/**
 * Keeps clip records and files consistent. A record is written before its file and removed after
 * it, so no interruption leaves a file without a record, and deleting needs no free space first.
 */
export function createClipRepository(keyValueStore: KeyValueStore, clipStorage: ClipStorage) {
  const runExclusive = pLimit(1);

  /** Returns null when the stored list is unreadable. */
  async function readEntries(sessionId: string): Promise<ClipEntry[] | null> {
    const [text] = await keyValueStore.getMany([getKey('clips', sessionId)]);
    return text ? clipListCodec.parse(text) : [];
  }

  /** `update` returns null to write nothing. Resolves with whether the list was written. */
  function updateEntries(sessionId: string, update: (entries: ClipEntry[]) => ClipEntry[] | null) {
    return runExclusive(async () => {
      const key = getKey('clips', sessionId);
      const entries = await readEntries(sessionId);
      if (!entries) throw new Error(`Record "${key}" is unreadable and must not be overwritten.`);
      const nextEntries = update(entries);
      if (nextEntries) await keyValueStore.setMany([[key, clipListCodec.serialize(nextEntries)]]);
      return nextEntries !== null;
    });
  }

  function replaceEntry({ id, sessionId }: ClipEntry, replacements: ClipEntry[]) {
    return updateEntries(sessionId, (entries) =>
      entries.some((entry) => entry.id === id)
        ? entries.flatMap((entry) => (entry.id === id ? replacements : entry))
        : null,
    );
  }

  async function deleteClip(clip: ClipEntry): Promise<void> {
    await clipStorage.deleteClip(clip.filePath);
    await replaceEntry(clip, []);
  }

  return {
    deleteClip,

    async listSavedClips(sessionId: string): Promise<Clip[]> {
      return (await readEntries(sessionId))?.filter((entry) => entry.state === 'saved') ?? [];
    },

    async listPendingClips(sessionId: string): Promise<PendingClip[]> {
      return (await readEntries(sessionId))?.filter((entry) => entry.state === 'pending') ?? [];
    },

    async appendClips(sessionId: string, clips: ClipEntry[]): Promise<void> {
      await updateEntries(sessionId, (entries) => [...entries, ...clips]);
    },

    /**
     * Marks `clip` as saved. Deletes it instead when `fileInfo` is null (no playable file), or when
     * its record was deleted while the file was being written.
     */
    async finalizeClip(clip: PendingClip, fileInfo: ClipFileInfo | null): Promise<void> {
      if (!fileInfo) return deleteClip(clip);
      const durationMs = Math.round(fileInfo.durationMs);
      const savedClip: Clip = {
        ...clip,
        state: 'saved',
        durationMs,
        sizeBytes: fileInfo.sizeBytes,
      };
      if (!(await replaceEntry(clip, [savedClip]))) await clipStorage.deleteClip(clip.filePath);
    },

    /** Returns the IDs of the sessions that have clip records, clip files or both. */
    async listSessionIdsWithClips(): Promise<string[]> {
      const idLists = await Promise.all([
        listSessionIds(keyValueStore, 'clips'),
        clipStorage.listDirectories(),
      ]);
      return [...new Set(idLists.flat())];
    },

    /** Deletes every clip file of these sessions, listed or not, and their clip records. */
    async deleteSessionClips(sessionIds: string[]): Promise<void> {
      await clipStorage.deleteDirectories(sessionIds);
      const keys = sessionIds.map((id) => getKey('clips', id));
      await runExclusive(() => keyValueStore.removeMany(keys));
    },
  };
}
