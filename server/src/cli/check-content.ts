import { checkLayout } from '../content/checks/check-layout.js';
import { checkSource } from '../content/checks/check-source.js';
import { checkSpelling } from '../content/checks/check-spelling.js';
import { ContentError } from '../content/content-error.js';
import { listPhrases } from '../content/source/list-phrases.js';
import { loadLanguageSource } from '../content/source/load-source.js';
import type { LanguageCode } from '../domain/pack.schema.js';
import { parseLanguageCodes } from './parse-language-codes.js';
import { runCommand } from './run-command.js';

async function checkLanguage(code: LanguageCode): Promise<void> {
  const source = loadLanguageSource(code);
  const venueCount = source.cities.flatMap(({ data }) => Object.keys(data.venues)).length;
  console.log(
    `${source.language.name} (${code}): ${source.scenarios.length} scenarios, ${source.cities.length} cities, ` +
      `${venueCount} venues, ${listPhrases(source).length} phrases`,
  );
  const problems = [
    ...checkSource(source),
    ...checkLayout(source),
    ...(await checkSpelling(source)),
  ];
  if (problems.length > 0) throw new ContentError(problems);
}

await runCommand(async () => {
  for (const code of parseLanguageCodes(process.argv.slice(2))) {
    await runCommand(() => checkLanguage(code));
  }
});
