import type { MeasuredPosition } from '../utils/geometry';

export const LOCATION_TIMEOUT_MS = 8000;

/** `undetermined` means that a request would show the system prompt. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type PositionResult =
  | { status: 'located'; position: MeasuredPosition }
  | { status: 'denied' | 'locationOff' | 'timeout' };

export interface LocationProvider {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  /**
   * Shows the system prompt if the system allows one, and resolves with the outcome. Concurrent
   * calls share one prompt. On Android a first refusal leaves the permission `undetermined`.
   */
  requestPermission(): Promise<LocationPermission>;
  /** Needs a granted permission. Resolves within LOCATION_TIMEOUT_MS and never rejects. */
  getPosition(): Promise<PositionResult>;
  /**
   * Calls `listener` with a first result within LOCATION_TIMEOUT_MS, then whenever the status
   * changes or the position or accuracy changes by 5 m. A position stays current until the next
   * call: `timeout` reports its loss. Never prompts, and reports `denied` without a grant. Pauses
   * in the background, and starts again with a first result. Returns the function that stops it.
   */
  watchPosition(listener: (result: PositionResult) => void): () => void;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): Promise<void>;
  /** Opens the system screen that turns location on, or the nearest one that the platform allows. */
  openLocationSettings(): Promise<void>;
}
