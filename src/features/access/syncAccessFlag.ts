import { type AccessFlag, accessFlagSchema } from '../../services/AccessFlagStore';
import type { Services } from '../../services/Services';
import { parseStoredJson } from '../../utils/parseStoredJson';

export const ACCESS_FLAG_KEY = 'earshot.accessFlag';

function selectNewerFlag(first: AccessFlag | null, second: AccessFlag | null): AccessFlag | null {
  if (!first || !second) return first ?? second;
  return Date.parse(second.updatedAt) > Date.parse(first.updatedAt) ? second : first;
}

/**
 * Merges the local and cloud flags, and sets the flag once a pack is ready. An unreachable cloud
 * leaves the local value in force and is not written to, since it may hold a newer flag.
 */
export async function syncAccessFlag(
  { accessFlagStore, storage }: Pick<Services, 'accessFlagStore' | 'storage'>,
  hasReadyPack: boolean,
): Promise<AccessFlag | null> {
  const localFlag = parseStoredJson(await storage.getItem(ACCESS_FLAG_KEY), accessFlagSchema);
  const cloudFlag = await accessFlagStore.read().catch(() => 'unreachable' as const);

  let flag = cloudFlag === 'unreachable' ? localFlag : selectNewerFlag(localFlag, cloudFlag);
  if (!flag && hasReadyPack) flag = { unlocked: true, updatedAt: new Date().toISOString() };
  if (!flag) return null;

  if (flag !== localFlag) await storage.setItem(ACCESS_FLAG_KEY, JSON.stringify(flag));
  if (cloudFlag !== 'unreachable' && cloudFlag?.updatedAt !== flag.updatedAt) {
    await accessFlagStore
      .write(flag)
      .catch((error: unknown) => console.warn('Writing the cloud access flag failed', error));
  }
  return flag;
}
