import { getDistanceM, type MeasuredPosition } from '../../../utils/geometry';
import { getFootprintDistanceM } from '../ranking/liveOption';
import type { Choice } from './liveState';

/** Each is measured beyond the position's accuracy. A grid choice has no footprint. */
const PLACE_EXIT_DISTANCE_M = 25;
const GRID_EXIT_DISTANCE_M = 75;

/** Returns null once `position` is away both from the chosen place and from where it was chosen. */
export function updateChoice(choice: Choice, position: MeasuredPosition): Choice | null {
  const { option, origin } = choice;
  if (!origin) return { option, origin: position };

  const footprint = option?.footprint;
  const distanceM = Math.min(
    getDistanceM(origin, position),
    footprint ? getFootprintDistanceM(position, footprint) : Infinity,
  );
  const exitDistanceM = footprint ? PLACE_EXIT_DISTANCE_M : GRID_EXIT_DISTANCE_M;
  return distanceM - position.accuracyM > exitDistanceM ? null : choice;
}
