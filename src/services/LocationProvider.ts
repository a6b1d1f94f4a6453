export const LOCATION_TIMEOUT_MS = 8000;

/** `undetermined` means that a request would show the system prompt. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyM: number;
}

export type PositionResult =
  | { status: 'located'; position: DevicePosition }
  | { status: 'denied' | 'locationOff' | 'timeout' };

export interface LocationProvider {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the permission is undetermined, and resolves with the outcome. */
  requestPermission(): Promise<LocationPermission>;
  /** Needs a granted permission. Resolves within LOCATION_TIMEOUT_MS and never rejects. */
  getPosition(): Promise<PositionResult>;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): Promise<void>;
  /** Opens the system screen that turns location on, or the nearest one that the platform allows. */
  openLocationSettings(): Promise<void>;
}
