import { loadConfig } from '../config/config.js';
import { migrateDatabase } from '../database/manage-database.js';
import { formatSummary } from '../publication/format-report.js';
import { PackPublisher } from '../publication/pack-publisher.service.js';
import { withCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { DATABASE_URL, CONTENT_DIRECTORY } = loadConfig();
  await migrateDatabase(DATABASE_URL);
  const reports = await withCommandContext(context =>
    context.get(PackPublisher).publishPacks(CONTENT_DIRECTORY),
  );
  for (const report of reports) console.log(formatSummary(report));
});
