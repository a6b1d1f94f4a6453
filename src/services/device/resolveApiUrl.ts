import { Platform } from 'react-native';

/** Returns the server's base URL. Only a debug build has a default, or accepts cleartext HTTP. */
export function resolveApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  if (isDebugBuild) {
    // The Android emulator reaches its host's loopback interface at 10.0.2.2.
    return configuredUrl ?? `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got ${configuredUrl}`);
  }
  return configuredUrl;
}
