import type { DataSource, EntityManager } from 'typeorm';

/** Serialises the transactions that share `lockName` across processes. Readers are not blocked. */
export function runExclusiveTransaction<Result>(
  dataSource: DataSource,
  lockName: 'migration' | 'publication' | 'import',
  operation: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async manager => {
    // The role or a pooler may have a timeout that is meant for requests.
    await manager.query('SET LOCAL statement_timeout = 0');
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
    return operation(manager);
  });
}
