import type { KeyValueStorage } from '@family-organizer/sync';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('family-organizer', 'entries');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(store),
  getMany: (wanted) => getMany<string>([...wanted], store),
  setMany: (entries) => setMany(entries as [string, string][], store),
  removeMany: (unwanted) => delMany([...unwanted], store),
};
