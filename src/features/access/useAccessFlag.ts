import { useQuery } from '@tanstack/react-query';
import { accessFlagKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';
import { useInstalledPacks } from '../../runtime/useInstalledPacks';
import { syncAccessFlag } from './syncAccessFlag';

export function useAccessFlag() {
  const runtime = useRuntime();
  const { data: packs } = useInstalledPacks();
  const hasReadyPack = Boolean(packs?.length);
  return useQuery({
    queryKey: accessFlagKeys.sync(hasReadyPack),
    queryFn: () => syncAccessFlag(runtime, hasReadyPack),
    enabled: packs !== undefined,
  });
}
