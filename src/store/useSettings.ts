import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime';
import type { Settings } from './settingsStore';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, settings => settings[key]);
}

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().settingsStore.setState;
}
