import type { Database } from '../../services/Database';
import { ADD_PACK_SCHEMA_2 } from './addPackSchema2';
import { ADD_PLACE_INDEX } from './addPlaceIndex';
import { ADD_REVIEWS } from './addReviews';
import { ADD_SEARCH_INDEX } from './addSearchIndex';
import { CREATE_TABLES } from './createTables';

/**
 * Append only: entry N upgrades a database from `user_version` N. There are no foreign keys,
 * because a cascade would delete favourites whenever an update replaces a pack's rows.
 */
const MIGRATIONS: string[][] = [
  CREATE_TABLES,
  ADD_PACK_SCHEMA_2,
  ADD_PLACE_INDEX,
  ADD_SEARCH_INDEX,
  ADD_REVIEWS,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.executeQuery<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(row?.user_version ?? 0);
  if (pendingMigrations.length === 0) return;

  const statements = [...pendingMigrations.flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await database.executeBatch(statements.map(sql => ({ sql })));
}
