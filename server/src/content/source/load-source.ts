import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { type LanguageCode, languageCodeSchema } from '../../domain/pack.schema.js';
import { type LexiconEntry, parseLexicon } from '../pronunciation/lexicon.js';
import { type CardsFile, cardsFileSchema } from '../schemas/cards.schema.js';
import {
  type IntentCatalog,
  intentCatalogSchema,
  type ScenarioCatalog,
  scenarioCatalogSchema,
  type VocabularyCatalog,
  vocabularyCatalogSchema,
} from '../schemas/catalog.schema.js';
import {
  type LanguageFile,
  languageFileSchema,
  withdrawnFileSchema,
} from '../schemas/language.schema.js';
import { type ListFile, listFileSchema } from '../schemas/list.schema.js';
import {
  type CityFile,
  cityFileSchema,
  type ScenarioFile,
  scenarioFileSchema,
} from '../schemas/phrase.schema.js';
import {
  menuFileSchema,
  numberFileSchema,
  signFileSchema,
  vocabularyFileSchema,
  type WordFiles,
} from '../schemas/words.schema.js';
import { readTextFile } from './read-text-file.js';
import { readYamlDirectory, type SourceFile } from './read-yaml-directory.js';
import { readYamlFile } from './read-yaml-file.js';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

export interface LanguageSource {
  code: LanguageCode;
  catalog: ScenarioCatalog;
  intents: IntentCatalog;
  vocabulary: VocabularyCatalog;
  language: LanguageFile;
  cards: CardsFile;
  scenarios: SourceFile<ScenarioFile>[];
  cities: SourceFile<CityFile>[];
  lists: SourceFile<ListFile>[];
  words: WordFiles;
  lexiconEntries: LexiconEntry[];
  acceptedWords: string[];
  withdrawnIds: string[];
}

export function listLanguageCodes(contentDirectory = CONTENT_DIRECTORY): LanguageCode[] {
  return languageCodeSchema.options.filter(code => existsSync(join(contentDirectory, code)));
}

export function loadScenarioCatalog(contentDirectory = CONTENT_DIRECTORY): ScenarioCatalog {
  return readYamlFile(contentDirectory, 'scenarios.yaml', scenarioCatalogSchema);
}

/** Throws a ContentError for a syntax or schema error. */
export function loadLanguageSource(
  code: LanguageCode,
  contentDirectory = CONTENT_DIRECTORY,
): LanguageSource {
  const readText = (name: string) => readTextFile(contentDirectory, `${code}/${name}`) ?? '';
  const readFile = <Data>(name: string, schema: z.ZodType<Data>, fallback?: NoInfer<Data>) =>
    readYamlFile(contentDirectory, `${code}/${name}`, schema, fallback);
  const readDirectory = <Data>(name: string, schema: z.ZodType<Data>) =>
    readYamlDirectory(contentDirectory, `${code}/${name}`, schema);

  return {
    code,
    catalog: loadScenarioCatalog(contentDirectory),
    intents: readYamlFile(contentDirectory, 'intents.yaml', intentCatalogSchema),
    vocabulary: readYamlFile(contentDirectory, 'vocabulary.yaml', vocabularyCatalogSchema),
    language: readFile('language.yaml', languageFileSchema),
    cards: readFile('cards.yaml', cardsFileSchema),
    scenarios: readDirectory('scenarios', scenarioFileSchema),
    cities: readDirectory('cities', cityFileSchema),
    lists: readDirectory('lists', listFileSchema),
    words: {
      menu: readFile('words/menu.yaml', menuFileSchema, {}),
      sign: readFile('words/sign.yaml', signFileSchema, {}),
      number: readFile('words/number.yaml', numberFileSchema, {}),
      vocabulary: readFile('words/vocabulary.yaml', vocabularyFileSchema, {}),
    },
    lexiconEntries: parseLexicon(readText('lexicon.tsv')),
    acceptedWords: readText('accepted-words.txt').split(/\s+/).filter(Boolean),
    withdrawnIds: Object.keys(readFile('withdrawn.yaml', withdrawnFileSchema, {})),
  };
}
