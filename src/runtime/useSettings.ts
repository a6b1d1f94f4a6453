import { useStore } from 'zustand';
import type { Settings } from '../store/settingsStore';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, settings => settings[key]);
}

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().settingsStore.setState;
}
