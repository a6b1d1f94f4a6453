import { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. Invalidating one refreshes all the queries under it. */
export const queryScopes = {
  /** Anything read from installed packs. It changes when a pack is imported or deleted. */
  content: 'content',
  /** Voices, permissions and other system state. It can change while the app is in the background. */
  device: 'device',
  packIndex: 'packIndex',
  detection: 'detection',
  accessFlag: 'accessFlag',
} as const;

export const FAVOURITES_KEY = [queryScopes.content, 'favourites'];
export const PRACTICE_KEY = [queryScopes.content, 'practice'];

export function createQueryClient(): QueryClient {
  // The default network mode would pause SQLite reads while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
