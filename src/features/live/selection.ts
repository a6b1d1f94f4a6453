import type { LanguageCode } from '../../domain/models';
import type { DevicePosition } from '../../services/LocationProvider';
import { getDistanceM } from '../../utils/geometry';
import type { LiveOption } from './liveOption';

const MAX_DISPLACEMENT_M = { manual: 100, pinned: 25 };
const MAX_AGE_MS = 60 * 60 * 1000;
const MAX_AGE_WITHOUT_POSITION_MS = 10 * 60 * 1000;

interface Observation {
  position: DevicePosition | undefined;
  timeMs: number;
}

/** What overrides detection in Live, with where and when it was set. */
export interface Selection extends Observation {
  /** `pinned` holds a detected place while the user reads one of its phrases. */
  origin: keyof typeof MAX_DISPLACEMENT_M;
  languageCode: LanguageCode | null;
  /** Null selects the grid. */
  option: LiveOption | null;
}

/** A detection never replaces a choice, unless it shows that the user has moved on since. */
export function isSelectionCurrent(selection: Selection, detection: Observation): boolean {
  const ageMs = detection.timeMs - selection.timeMs;
  if (ageMs >= MAX_AGE_MS) return false;
  if (!detection.position) return true;
  if (!selection.position) return ageMs < MAX_AGE_WITHOUT_POSITION_MS;
  const uncertaintyM = Math.max(selection.position.accuracyM, detection.position.accuracyM);
  return (
    getDistanceM(selection.position, detection.position) <=
    MAX_DISPLACEMENT_M[selection.origin] + uncertaintyM
  );
}
