import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { compilePack } from '../content/compile-pack.js';
import { loadLanguageSource } from '../content/source/load-source.js';
import { parseLanguageCodes } from './parse-language-codes.js';
import { runCommand } from './run-command.js';

await runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string' } },
    allowPositionals: true,
  });
  const outputDirectory = values['output-directory'];
  if (!outputDirectory) throw new Error('Usage: content:build -- --output-directory DIR [CODE…]');

  mkdirSync(outputDirectory, { recursive: true });
  for (const code of parseLanguageCodes(positionals)) {
    const outputPath = join(outputDirectory, `${code}.json`);
    writeFileSync(outputPath, JSON.stringify(compilePack(loadLanguageSource(code))));
    console.log(`Wrote ${outputPath}`);
  }
});
