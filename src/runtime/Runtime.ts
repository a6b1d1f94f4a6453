import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import type { PackManager } from '../store/packManager';
import type { Player } from '../store/player';
import type { Settings } from '../store/settingsStore';

/** The services, and the state that lives as long as the app. */
export interface Runtime extends Services {
  queryClient: QueryClient;
  settingsStore: StoreApi<Settings>;
  /** The country of the latest position. It is held in memory only. */
  countryStore: StoreApi<{ countryCode: string | null }>;
  packManager: PackManager;
  player: Player;
}
