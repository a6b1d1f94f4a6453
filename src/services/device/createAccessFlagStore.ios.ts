import { kvGetItem, kvSetItem, kvSync } from 'react-native-cloud-store';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { accessFlagSchema, type AccessFlagStore } from '../AccessFlagStore';

const CLOUD_KEY = 'accessFlag';

export function createAccessFlagStore(): AccessFlagStore {
  return {
    isCloudBacked: true,
    async read() {
      await kvSync();
      return parseStoredJson(await kvGetItem(CLOUD_KEY), accessFlagSchema);
    },
    write: ({ unlocked, updatedAt }) =>
      kvSetItem(CLOUD_KEY, JSON.stringify({ unlocked, updatedAt })),
  };
}
