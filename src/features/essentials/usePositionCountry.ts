import { useQuery } from '@tanstack/react-query';
import { findCountryCode } from '../../domain/findCountryCode';
import { deviceKeys } from '../../runtime/queryKeys';
import { useCountryCode } from '../../runtime/useCountryCode';
import { useRuntime } from '../../runtime/useRuntime';

/** Live's country. If the traveller left Live before its first position, this reads one. */
export function usePositionCountry(): string | null {
  const { locationProvider } = useRuntime();
  const liveCountryCode = useCountryCode();
  const { data } = useQuery({
    queryKey: deviceKeys.country(),
    queryFn: async () => {
      if ((await locationProvider.getPermission()) !== 'granted') return null;
      const result = await locationProvider.getPosition();
      return result.status === 'located' ? findCountryCode(result.position) : null;
    },
    enabled: liveCountryCode === null,
    gcTime: 0,
  });
  return liveCountryCode ?? data ?? null;
}
