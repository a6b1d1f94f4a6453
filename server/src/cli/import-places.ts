import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig } from '../config/config.js';
import { loadScenarioCatalog } from '../content/source/load-source.js';
import { createTagClassifier } from '../places/import/classify-tags.js';
import { type ImportReport, PlaceImporter } from '../places/import/place-importer.service.js';
import { withCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

const USAGE = 'Usage: places:import -- [--source NAME] [--force] FILE…';
const PROGRESS_INTERVAL_MS = 2000;

let lastProgressTime = -Infinity;

function printProgress(path: string, passNumber: number, fraction: number): void {
  if (performance.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = performance.now();
  console.error(`${path}: pass ${passNumber}, ${Math.round(fraction * 100)}%`);
}

function printReport({ source, countsByCategory, removedCount, unlocatedCount }: ImportReport) {
  const placeCount = countsByCategory.reduce((sum, { count }) => sum + count, 0);
  console.log(
    `${source}: ${placeCount} places, ${removedCount} removed, ` +
      `${unlocatedCount} skipped for missing geometry`,
  );
  for (const { category, count } of countsByCategory) {
    console.log(`  ${category.padEnd(20)}${String(count).padStart(8)}`);
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { source: { type: 'string' }, force: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  // npm changes to the package directory, and keeps the caller's in INIT_CWD.
  const paths = positionals.map(path => resolve(process.env.INIT_CWD ?? '', path));

  const { CONTENT_DIRECTORY } = loadConfig();
  const classifyTags = createTagClassifier(loadScenarioCatalog(CONTENT_DIRECTORY));
  const reports = await withCommandContext(context =>
    context
      .get(PlaceImporter)
      .importFiles(paths, { ...values, classifyTags, onProgress: printProgress }),
  );
  reports.forEach(printReport);
  console.log('Run "npm run content:publish" to link the venues to these places.');
});
