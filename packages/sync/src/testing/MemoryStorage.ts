import type { KeyValueStorage } from '../types/platform';

export class MemoryStorage implements KeyValueStorage {
  /** Refuses every write, as full storage does. */
  full = false;
  readonly values: Map<string, string>;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.values = new Map(entries);
  }

  async keys() {
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async setMany(entries: readonly (readonly [string, string])[]) {
    if (this.full) throw new Error('The storage is full.');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async removeMany(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
