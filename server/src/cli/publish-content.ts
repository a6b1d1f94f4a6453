import { parseArgs } from 'node:util';
import { loadConfig } from '../config/config.js';
import { formatLink, formatSummary } from '../publication/format-report.js';
import { PackPublisher } from '../publication/pack-publisher.service.js';
import { withCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'show-links': { type: 'boolean' } } });
  const { CONTENT_DIRECTORY } = loadConfig();
  const reports = await withCommandContext(context =>
    context.get(PackPublisher).publishPacks(CONTENT_DIRECTORY),
  );
  for (const link of reports.flatMap(report => report.links)) {
    if (!link.place || values['show-links']) console.log(formatLink(link));
  }
  for (const report of reports) console.log(formatSummary(report));
});
