import { parseArgs } from 'node:util';
import { loadConfig } from '../config/config.js';
import { assertMigrated, withDatabase } from '../database/connect-database.js';
import { formatLink, formatSummary } from '../packs/publication/format-report.js';
import { publishPacks } from '../packs/publication/publish-packs.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'show-links': { type: 'boolean' } } });
  const { DATABASE_URL, CONTENT_DIRECTORY } = loadConfig();
  const reports = await withDatabase(DATABASE_URL, async dataSource => {
    await assertMigrated(dataSource);
    return publishPacks(dataSource, CONTENT_DIRECTORY);
  });
  for (const link of reports.flatMap(report => report.links)) {
    if (!link.place || values['show-links']) console.log(formatLink(link));
  }
  for (const report of reports) console.log(formatSummary(report));
});
