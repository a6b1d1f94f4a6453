import { loadConfig } from '../config/config.js';
import { withDatabase } from '../database/connect-database.js';
import { migrateDatabase } from '../database/manage-database.js';
import { formatSummary } from '../packs/publication/format-report.js';
import { publishPacks } from '../packs/publication/publish-packs.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { DATABASE_URL, CONTENT_DIRECTORY } = loadConfig();
  await migrateDatabase(DATABASE_URL);
  const reports = await withDatabase(DATABASE_URL, db => publishPacks(db, CONTENT_DIRECTORY));
  for (const report of reports) console.log(formatSummary(report));
});
