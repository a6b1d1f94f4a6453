import { useQuery } from '@tanstack/react-query';
import { findCountryCode } from '../../domain/findCountryCode';
import { deviceKeys } from '../../runtime/queryKeys';
import { useCountryCode } from '../../runtime/useCountryCode';
import { useRuntime } from '../../runtime/useRuntime';

/** Reads a position, since Live's may be from across a border. Without one, returns Live's country. */
export function usePositionCountry(): string | null {
  const { locationProvider } = useRuntime();
  const liveCountryCode = useCountryCode();
  const { data } = useQuery({
    queryKey: deviceKeys.country(),
    queryFn: async () => {
      if ((await locationProvider.getPermission()) !== 'granted') return null;
      const result = await locationProvider.getPosition();
      return result.status === 'located' ? { countryCode: findCountryCode(result.position) } : null;
    },
    gcTime: 0,
  });
  return data ? data.countryCode : liveCountryCode;
}
