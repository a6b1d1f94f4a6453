import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

/** Uses the default store, because iOS backups include the ones that `createAsyncStorage` opens. */
export function createKeyValueStorage(): KeyValueStorage {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
  };
}
