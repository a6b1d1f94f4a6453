import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `json`, a serialised RotationSet, where the widget reads it, and reloads the widget. */
  writeRotationSet(json: string): Promise<void>;
  /**
   * Resolves with `granted`, `denied` or `undetermined`, and never prompts. Android does not
   * expose a refusal, so it answers `undetermined` whenever there is no grant.
   */
  getLocationPermission(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeEarshot');
