import { useQuery } from '@tanstack/react-query';
import type { Database } from '../services/Database';
import { queryScopes } from './queryClient';
import { useRuntime } from './useRuntime';

/** Reads from the installed packs, and reads again whenever a pack is imported or deleted. */
export function useContentQuery<Data>(
  key: unknown[],
  read: (database: Database) => Promise<Data> | Data,
) {
  const { database } = useRuntime();
  return useQuery({ queryKey: [queryScopes.content, ...key], queryFn: () => read(database) });
}
