import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { showToast } from '../components/ui/Toast';
import { migrateDatabase } from '../database/migrations';
import { listPackFailures } from '../database/packRepository';
import { throttlePlaceService } from '../features/live/throttlePlaceService';
import { announcePackEvent } from '../features/packs/announcePackEvent';
import { createPackManager, type PackManager } from '../features/packs/packManager';
import { createPlayer, type Player } from '../features/speech/player';
import type { Services } from '../services/Services';
import { createSettingsStore, type Settings } from '../store/settingsStore';
import { createQueryClient, PRACTICE_KEY, queryScopes } from './queryClient';

/** The services, and the state that lives as long as the app. */
export interface Runtime extends Services {
  queryClient: QueryClient;
  settingsStore: StoreApi<Settings>;
  packManager: PackManager;
  player: Player;
}

/** Reads local storage only, so that launch never waits for a network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const [settingsStore] = await Promise.all([
    createSettingsStore(services.storage, () =>
      showToast({ tone: 'danger', message: 'Your settings couldn’t be saved' }),
    ),
    migrateDatabase(services.database),
  ]);
  const queryClient = createQueryClient();

  return {
    ...services,
    placeService: throttlePlaceService(services.placeService),
    queryClient,
    settingsStore,
    packManager: createPackManager({
      ...services,
      initialFailures: await listPackFailures(services.database),
      onIndex: index => queryClient.setQueryData([queryScopes.packIndex], index),
      onContentChange: () => queryClient.invalidateQueries({ queryKey: [queryScopes.content] }),
      onEvent: announcePackEvent,
    }),
    player: createPlayer({
      ...services,
      settingsStore,
      onPracticeEvent: () => void queryClient.invalidateQueries({ queryKey: PRACTICE_KEY }),
      onError: () => showToast({ tone: 'danger', message: 'This phrase couldn’t be played' }),
    }),
  };
}
