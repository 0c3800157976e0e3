import { sumBy } from 'es-toolkit/math';

import type { ClipFileInfo, ClipStorage, KeyValueStore, SessionLock } from '../src/ports/storage';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  rejectsWrites = false;

  async listKeys(prefix: string, range: { beforeKey?: string; limit?: number } = {}) {
    const { beforeKey, limit } = range;
    return [...this.values.keys()]
      .filter((key) => key.startsWith(prefix) && (!beforeKey || key < beforeKey))
      .sort()
      .reverse()
      .slice(0, limit);
  }

  async getMany(keys: string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setMany(entries: [string, string][]) {
    if (this.rejectsWrites) throw new Error('setMany rejected: rejectsWrites is true.');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    if (this.rejectsWrites) throw new Error('removeMany rejected: rejectsWrites is true.');
    for (const key of keys) this.values.delete(key);
  }
}

const getDirectoryName = (filePath: string) => filePath.slice(0, filePath.indexOf('/'));

export class FakeClipStorage implements ClipStorage {
  /** A file with `durationMs` 0 is unplayable. */
  readonly files = new Map<string, ClipFileInfo>();
  freeBytes: number | null = 10_000_000_000;
  rejectsDeletes = false;

  getFreeBytes() {
    return this.freeBytes;
  }

  async getUsedBytes() {
    return sumBy([...this.files.values()], (file) => file.sizeBytes);
  }

  async probeClip(filePath: string) {
    const file = this.files.get(filePath);
    return file?.durationMs ? file : null;
  }

  async openClip(filePath: string) {
    return this.files.has(filePath) ? { uri: `file:///clips/${filePath}`, release() {} } : null;
  }

  async deleteClip(filePath: string) {
    if (this.rejectsDeletes) throw new Error('deleteClip rejected: rejectsDeletes is true.');
    this.files.delete(filePath);
  }

  async listDirectories() {
    return [...new Set([...this.files.keys()].map(getDirectoryName))];
  }

  async deleteDirectories(directoryNames: string[]) {
    if (this.rejectsDeletes) throw new Error('deleteDirectories rejected: rejectsDeletes is true.');
    for (const filePath of this.files.keys()) {
      if (directoryNames.includes(getDirectoryName(filePath))) this.files.delete(filePath);
    }
  }
}

export class FakeSessionLock implements SessionLock {
  isHeld = false;

  async tryAcquire() {
    if (this.isHeld) return null;
    this.isHeld = true;
    return async () => {
      this.isHeld = false;
    };
  }
}
