import { chunk as splitIntoBatches } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

import type { ClipStorage } from '../../ports/storage';
import type { Database, WriteTransaction } from './database';

/** Keeps a transaction short enough that the chunks of a running recording are not held up. */
const DELETE_BATCH_DIRECTORY_COUNT = 50;

/** A directory of clip files on IndexedDB. */
export interface ClipFileStore extends Pick<
  ClipStorage,
  'getUsedBytes' | 'deleteClip' | 'listDirectories' | 'deleteDirectories'
> {
  appendChunk(filePath: string, chunk: Blob): Promise<void>;
  /** Returns a copy in memory, or null when the file is missing. */
  readFile(filePath: string): Promise<Blob | null>;
  /** Replaces the contents atomically. A file that has been deleted stays deleted. */
  replaceFile(filePath: string, contents: Blob): Promise<void>;
}

function splitFilePath(filePath: string): [directoryName: string, fileName: string] {
  const [directoryName, fileName, ...extraSegments] = filePath.split('/');
  if (!directoryName || !fileName || extraSegments.length > 0) {
    throw new Error(`filePath must be "<directory name>/<file name>", received "${filePath}".`);
  }
  return [directoryName, fileName];
}

/** IndexedDB sorts an array after every string and number, so `[]` ends the range. */
function getChunkRange(keyPrefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(keyPrefix, [...keyPrefix, []]);
}

async function adjustDirectorySize(
  transaction: WriteTransaction,
  directoryName: string,
  deltaBytes: number,
) {
  const directorySizes = transaction.objectStore('directorySizes');
  const sizeBytes = ((await directorySizes.get(directoryName)) ?? 0) + deltaBytes;
  await (sizeBytes > 0
    ? directorySizes.put(sizeBytes, directoryName)
    : directorySizes.delete(directoryName));
}

async function addChunk(transaction: WriteTransaction, filePath: string, chunk: Blob) {
  const [directoryName, fileName] = splitFilePath(filePath);
  const chunks = transaction.objectStore('chunks');
  const chunkIndex = await chunks.count(getChunkRange([directoryName, fileName]));
  await chunks.add(chunk, [directoryName, fileName, chunkIndex]);
  await adjustDirectorySize(transaction, directoryName, chunk.size);
}

/** Returns whether the file existed. */
async function deleteChunks(transaction: WriteTransaction, filePath: string) {
  const [directoryName, fileName] = splitFilePath(filePath);
  const range = getChunkRange([directoryName, fileName]);
  const chunks = transaction.objectStore('chunks');
  const fileChunks = await chunks.getAll(range);
  await chunks.delete(range);
  await adjustDirectorySize(transaction, directoryName, -sumBy(fileChunks, ({ size }) => size));
  return fileChunks.length > 0;
}

export function createClipFileStore(database: Database): ClipFileStore {
  function runWrite(write: (transaction: WriteTransaction) => Promise<unknown>) {
    return database.runWrite(['chunks', 'directorySizes'], write);
  }

  return {
    appendChunk: (filePath, chunk) =>
      runWrite((transaction) => addChunk(transaction, filePath, chunk)),

    async readFile(filePath) {
      const connection = await database.connect();
      const chunks = await connection.getAll('chunks', getChunkRange(splitFilePath(filePath)));
      if (!chunks[0]) return null;
      // Chromium can kill a tab that wraps or slices a stored Blob ("Bad blob references").
      const buffers = await Promise.all(chunks.map((chunk) => chunk.arrayBuffer()));
      return new Blob(buffers, { type: chunks[0].type });
    },

    replaceFile: (filePath, contents) =>
      runWrite(async (transaction) => {
        if (await deleteChunks(transaction, filePath)) {
          await addChunk(transaction, filePath, contents);
        }
      }),

    deleteClip: (filePath) => runWrite((transaction) => deleteChunks(transaction, filePath)),

    getUsedBytes: async () => sum(await (await database.connect()).getAll('directorySizes')),

    listDirectories: async () => (await database.connect()).getAllKeys('directorySizes'),

    async deleteDirectories(directoryNames) {
      for (const batch of splitIntoBatches(directoryNames, DELETE_BATCH_DIRECTORY_COUNT)) {
        await runWrite((transaction) =>
          Promise.all(
            batch.flatMap((directoryName) => [
              transaction.objectStore('chunks').delete(getChunkRange([directoryName])),
              transaction.objectStore('directorySizes').delete(directoryName),
            ]),
          ),
        );
      }
    },
  };
}
