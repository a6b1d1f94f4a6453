import { parseArgs } from 'node:util';
import { PlaceImporter } from '../places/import/place-importer.service.js';
import { withCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const [source, ...otherArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!source || otherArguments.length > 0) throw new Error('Usage: places:remove -- SOURCE');
  const placeCount = await withCommandContext(context =>
    context.get(PlaceImporter).removeSource(source),
  );
  console.log(`Removed source "${source}", which had ${placeCount} places.`);
  console.log('Run "npm run content:publish" to update the links of the venues.');
});
