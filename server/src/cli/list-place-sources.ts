import { PlaceImporter } from '../places/import/place-importer.service.js';
import { withCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const sources = await withCommandContext(context => context.get(PlaceImporter).listSources());
  for (const { name, placeCount } of sources) console.log(`${name}: ${placeCount} places`);
  if (sources.length === 0) console.log('No places have been imported.');
});
