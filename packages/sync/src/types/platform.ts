/** AsyncStorage on a phone, IndexedDB in a browser. A write of several keys need not be atomic. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns the function that cancels it. */
  after(ms: number, run: () => void): () => void;
}

/** Reaches the other browser tabs that share the storage. */
export interface TabChannel {
  post(message: string): void;
  listen(onMessage: (message: string) => void): () => void;
}
