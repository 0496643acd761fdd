import type { KeyValueStorage } from '@family-organizer/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
  },
  // Both calls refuse an empty list.
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
