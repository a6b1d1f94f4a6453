import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { deviceKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';
import type { LocationProvider } from '../../services/LocationProvider';
import { useLocationAccess, useLocationPermission } from '../location/useLocationAccess';
import type { MissingRequirement } from './ReadinessCard.view';

/** An approximate grant blurs a position by at least this. A weak signal indoors is more accurate. */
const APPROXIMATE_ACCURACY_M = 1000;

/** Discards the position itself. A timeout is no fault of the phone's settings. */
async function checkLocation(locationProvider: LocationProvider) {
  const result = await locationProvider.getPosition();
  if (result.status === 'locationOff') return 'off';
  const isApproximate =
    result.status === 'located' && result.position.accuracyM >= APPROXIMATE_ACCURACY_M;
  return isApproximate ? 'approximate' : 'usable';
}

/** Null when location is usable, and undefined until that is known. */
export function useLocationRequirement(): MissingRequirement | null | undefined {
  const { locationProvider } = useRuntime();
  const permission = useLocationPermission();
  const { requestPermission, openPermissionSettings, openLocationSettings } = useLocationAccess();
  const { data: status } = useQuery({
    queryKey: deviceKeys.locationStatus(),
    queryFn: () => checkLocation(locationProvider),
    enabled: useIsFocused() && permission === 'granted',
    staleTime: 0,
  });
  const createRequirement = (message: string, title: string, onPress: () => void) => ({
    icon: MapPinOff,
    title: 'Location',
    message,
    action: { title, onPress },
  });

  if (permission && permission !== 'granted') {
    const onPress =
      permission === 'denied' ? openPermissionSettings : () => void requestPermission();
    return createRequirement('Lets Live find the place you’re in', 'Allow', onPress);
  }
  if (status === 'off')
    return createRequirement('Turned off on this phone', 'Turn on', openLocationSettings);
  if (status === 'approximate')
    return createRequirement(
      'Too rough to name a place. Allow precise location.',
      'Fix',
      openPermissionSettings,
    );
  return status && null;
}
