import { type Database, isCorruptionError } from '../services/Database';

/** A damaged page fails only the statements that read it, which can be long after launch. */
export function watchCorruption(
  database: Database,
  onCorruption: (error: unknown) => void,
): Database {
  function reportError(error: unknown): never {
    if (isCorruptionError(error)) onCorruption(error);
    throw error;
  }
  return {
    executeQuery: <Row>(sql: string, params?: (string | number)[]) =>
      database.executeQuery<Row>(sql, params).catch(reportError),
    executeBatch: statements => database.executeBatch(statements).catch(reportError),
    recreate: () => database.recreate(),
  };
}
