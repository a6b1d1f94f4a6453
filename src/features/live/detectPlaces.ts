import type { DevicePosition } from '../../services/LocationProvider';
import type { NearbyPlace } from '../../services/PlaceService';
import type { Services } from '../../services/Services';

const MAX_ACCURACY_M = 200;

export type DetectionStatus =
  | 'notAsked'
  | 'denied'
  | 'locationOff'
  | 'timeout'
  | 'imprecise'
  | 'offline'
  | 'serviceFailure'
  | 'detected';

export interface Detection {
  status: DetectionStatus;
  position?: DevicePosition;
  /** Present when `status` is `detected`. */
  places?: NearbyPlace[];
}

/** Never prompts for permission. Sends no query once `signal` is aborted. */
export async function detectPlaces(
  {
    connectivity,
    locationProvider,
    placeService,
  }: Pick<Services, 'connectivity' | 'locationProvider' | 'placeService'>,
  radiusM: number,
  signal: AbortSignal,
): Promise<Detection> {
  const permission = await locationProvider.getPermission();
  if (permission !== 'granted') return { status: permission === 'denied' ? 'denied' : 'notAsked' };

  const result = await locationProvider.getPosition();
  if (result.status !== 'located') return { status: result.status };

  const { position } = result;
  if (position.accuracyM > MAX_ACCURACY_M) return { status: 'imprecise', position };
  if (!(await connectivity.isOnline())) return { status: 'offline', position };
  if (signal.aborted) throw new Error('Detection was aborted before the place query');

  try {
    const places = await placeService.nearby(position.lat, position.lon, radiusM);
    return { status: 'detected', position, places };
  } catch {
    return { status: 'serviceFailure', position };
  }
}
