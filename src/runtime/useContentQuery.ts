import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { Database } from '../services/Database';
import { useRuntime } from './useRuntime';

/** Reads from the installed packs. `queryKey` comes from `contentKeys`. */
export function useContentQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data> | Data,
) {
  const { database } = useRuntime();
  return useQuery({ queryKey, queryFn: () => read(database) });
}
