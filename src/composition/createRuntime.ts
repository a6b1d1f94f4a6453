import { createStore } from 'zustand';
import { showToast } from '../components/ui/Toast';
import { migrateDatabase } from '../database/migrations';
import { listPackFailures } from '../database/packRepository';
import { restoreBackup } from '../database/rebuildDatabase';
import { announcePackEvent } from '../features/packs/announcePackEvent';
import { contentKeys, packIndexKeys, practiceKeys } from '../runtime/queryKeys';
import type { Runtime } from '../runtime/Runtime';
import type { Services } from '../services/Services';
import { createPackManager } from '../store/packManager';
import { createPlayer } from '../store/player';
import { createSettingsStore } from '../store/settingsStore';
import { createQueryClient } from './createQueryClient';

/** Reads local storage only, so that launch never waits for a network. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const [settingsStore] = await Promise.all([
    createSettingsStore(services.storage, () =>
      showToast({ tone: 'danger', message: 'Your settings couldn’t be saved' }),
    ),
    migrateDatabase(services.database).then(() =>
      restoreBackup(services.database, services.storage),
    ),
  ]);
  const queryClient = createQueryClient();

  return {
    ...services,
    queryClient,
    settingsStore,
    countryStore: createStore(() => ({ countryCode: null as string | null })),
    packManager: createPackManager({
      ...services,
      initialFailures: await listPackFailures(services.database),
      onIndex: index => queryClient.setQueryData(packIndexKeys.all, index),
      onContentChange: () => queryClient.invalidateQueries({ queryKey: contentKeys.all }),
      onEvent: announcePackEvent,
    }),
    player: createPlayer({
      ...services,
      settingsStore,
      onPracticeEvent: () => void queryClient.invalidateQueries({ queryKey: practiceKeys.all }),
      onError: () => showToast({ tone: 'danger', message: 'This phrase couldn’t be played' }),
    }),
  };
}
