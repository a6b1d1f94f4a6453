import { PackError } from '../../src/domain/PackError';
import type { Services } from '../../src/services/Services';
import type { Settings } from '../../src/store/settingsStore';
import { createMemoryAccessFlagStore } from '../standIns/createMemoryAccessFlagStore';
import { slotLists } from './data/fillIns';

const SPEECH_DURATION_MS = 1200;

export interface StoryServiceOptions {
  isVoiceMissing?: boolean;
  /** The languages that components reading the database see as installed. */
  installedCodes?: string[];
  settings?: Partial<Settings>;
}

/** Stories get their content as props, so these services hold almost nothing. */
export function createStoryServices({
  isVoiceMissing = false,
  installedCodes = [],
  settings = {},
}: StoryServiceOptions): Services {
  const noop = async () => undefined;
  const subscribe = () => () => undefined;
  const rejectOffline = () => Promise.reject(new PackError('offline'));
  const packRows = installedCodes.map(code => ({
    code,
    showLabels: null,
    cardParts: null,
    pronunciationKey: '{}',
    emergencyNumbers: '[]',
  }));
  const rowsByTable: Record<string, object[]> = {
    packs: packRows,
    slotLists: slotLists.map(list => ({ details: JSON.stringify(list) })),
  };
  return {
    accessFlagStore: createMemoryAccessFlagStore(),
    connectivity: { isOnline: async () => false, subscribe },
    contentHost: {
      fetchIndex: rejectOffline,
      downloadPack: rejectOffline,
      downloadPlaceTiles: rejectOffline,
    },
    database: {
      executeQuery: async <Row>(sql: string) =>
        (rowsByTable[/FROM (\w+)/.exec(sql)?.[1] ?? ''] ?? []) as Row[],
      executeBatch: noop,
      recreate: noop,
    },
    deepLinkSource: { getInitialUrl: async () => null, subscribe },
    haptics: { playTap: () => undefined },
    locationProvider: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getPosition: async () => ({ status: 'timeout' }),
      watchPosition: subscribe,
      openPermissionSettings: noop,
      openLocationSettings: noop,
    },
    placeService: { nearby: async () => [] },
    sharing: { shareText: noop },
    speaker: {
      speak: () => new Promise(resolve => setTimeout(resolve, SPEECH_DURATION_MS)),
      stop: noop,
      hasVoice: async () => !isVoiceMissing,
    },
    storage: { getItem: async () => JSON.stringify(settings), setItem: noop },
    widgetStore: { writeRotationSet: noop },
  };
}
