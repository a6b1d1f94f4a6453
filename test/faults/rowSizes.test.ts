import { migrateDatabase } from '../../src/database/migrations';
import { importPack } from '../../src/database/packImport';
import { LANGUAGE_CODES } from '../../src/domain/languages';
import { loadRealPack } from '../content/realPacks';
import { createTestDatabase } from '../fakes/createTestDatabase';

/** Half of Android's cursor window. searchIndex.test.ts bounds the rows of any search index. */
const MAX_ROW_BYTES = 1_000_000;

test.each(LANGUAGE_CODES)('no stored row of pack %s nears the cursor window', async code => {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  await importPack(database, loadRealPack(code), 0);

  const tables = await database.executeQuery("SELECT name FROM sqlite_master WHERE type = 'table'");
  for (const { name } of tables) {
    const columns = await database.executeQuery(`PRAGMA table_info(${name})`);
    const sizes = columns.map(column => `IFNULL(LENGTH(CAST("${column.name}" AS BLOB)), 0)`);
    const [{ rowBytes }] = await database.executeQuery(
      `SELECT IFNULL(MAX(${sizes.join(' + ')}), 0) AS rowBytes FROM ${name}`,
    );
    expect(rowBytes).toBeLessThan(MAX_ROW_BYTES);
  }
  database.connection.close();
});
