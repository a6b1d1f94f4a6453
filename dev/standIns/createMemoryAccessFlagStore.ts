import type { AccessFlag, AccessFlagStore } from '../../src/services/AccessFlagStore';

export function createMemoryAccessFlagStore(): AccessFlagStore {
  let storedFlag: AccessFlag | null = null;
  return {
    isCloudBacked: true,
    read: async () => storedFlag,
    write: async flag => void (storedFlag = flag),
  };
}
