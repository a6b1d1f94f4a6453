import type { AccessFlagStore } from '../AccessFlagStore';

/** Android keeps only the local flag. Metro resolves createAccessFlagStore.ios.ts on iOS. */
export function createAccessFlagStore(): AccessFlagStore {
  return {
    isCloudBacked: false,
    read: () => Promise.resolve(null),
    write: () => Promise.resolve(),
  };
}
