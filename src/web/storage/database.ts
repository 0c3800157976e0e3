import { once } from 'es-toolkit/function';
import {
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPTransaction,
  type StoreNames,
} from 'idb';

export const DATABASE_NAME = 'hotalumi';
const DATABASE_VERSION = 1;

interface DatabaseSchema extends DBSchema {
  records: { key: string; value: string };
  /** A clip file is the concatenation of its chunks. */
  chunks: { key: [directoryName: string, fileName: string, chunkIndex: number]; value: Blob };
  /** The bytes in each clip directory, so that the total never requires reading `chunks`. */
  directorySizes: { key: string; value: number };
  /** Occupies quota on purpose; see `createQuotaMonitor`. */
  padding: { key: 'reserve' | 'probe'; value: Blob };
}

export type WriteTransaction = IDBPTransaction<
  DatabaseSchema,
  StoreNames<DatabaseSchema>[],
  'readwrite'
>;

export interface Database {
  connect(): Promise<IDBPDatabase<DatabaseSchema>>;
  /** Resolves when the transaction has committed, and rejects with the cause of an abort. */
  runWrite(
    storeNames: StoreNames<DatabaseSchema>[],
    write: (transaction: WriteTransaction) => Promise<unknown>,
  ): Promise<void>;
  subscribeToQuotaErrors(listener: () => void): void;
}

export function createDatabase(): Database {
  const quotaErrorListeners: (() => void)[] = [];
  let connection: Promise<IDBPDatabase<DatabaseSchema>> | null = null;

  /** Firefox prompts for this, so it waits until there is something to protect from eviction. */
  const requestPersistence = once(async () => navigator.storage.persist());

  function connect() {
    connection ??= openDB<DatabaseSchema>(DATABASE_NAME, DATABASE_VERSION, {
      upgrade(database) {
        database.createObjectStore('records');
        database.createObjectStore('chunks');
        database.createObjectStore('directorySizes');
        database.createObjectStore('padding');
      },
      terminated() {
        connection = null;
      },
    }).catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    connect,
    subscribeToQuotaErrors: (listener) => void quotaErrorListeners.push(listener),
    async runWrite(storeNames, write) {
      const transaction = (await connect()).transaction(storeNames, 'readwrite');
      try {
        await Promise.all([transaction.done, write(transaction)]);
      } catch (error) {
        // The pending requests of an aborted transaction report only a generic AbortError.
        const cause = transaction.error ?? error;
        if (cause instanceof DOMException && cause.name === 'QuotaExceededError') {
          quotaErrorListeners.forEach((listener) => listener());
        }
        throw cause;
      }
      requestPersistence().catch(() => {});
    },
  };
}
