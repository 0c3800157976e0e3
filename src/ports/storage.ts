/** Operations take effect in call order. Each one rejects when the store fails. */
export interface KeyValueStore {
  /** Returns the keys that start with `prefix`, greatest first, at most `limit`, below `beforeKey`. */
  listKeys(prefix: string, range?: { beforeKey?: string; limit?: number }): Promise<string[]>;
  /** Returns one value per key, in order; null for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Writes the entries in one transaction where the store has transactions, else in order. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface ClipFileInfo {
  durationMs: number;
  sizeBytes: number;
}

export interface ClipSource {
  /** Playable by expo-video until `release` is called. */
  uri: string;
  release(): void;
}

/**
 * The clip directory, with one subdirectory per session. A `filePath` is
 * `<directory name>/<file name>`. No method blocks the JavaScript thread for long.
 */
export interface ClipStorage {
  /** Returns the free disk space, or null when it is unknown. Called for every analysed frame. */
  getFreeBytes(): number | null;
  /** Returns the size of every file, with or without a record. */
  getUsedBytes(): Promise<number>;
  /**
   * Examines a file whose recording may have been cut off, and may rewrite it to be seekable.
   * Returns null only when it is missing or certainly unplayable; rejects when that is unknown.
   */
  probeClip(filePath: string): Promise<ClipFileInfo | null>;
  /** Returns null when the file is missing. */
  openClip(filePath: string): Promise<ClipSource | null>;
  /** Resolves when the file is already missing. */
  deleteClip(filePath: string): Promise<void>;
  listDirectories(): Promise<string[]>;
  /** Deletes the subdirectories with their files, and skips missing ones. */
  deleteDirectories(directoryNames: string[]): Promise<void>;
}

/** Excludes other app instances (browser tabs) from running or recovering a session. */
export interface SessionLock {
  /** Returns the release function, or null at once when the lock is held. */
  tryAcquire(): Promise<(() => Promise<void>) | null>;
}
