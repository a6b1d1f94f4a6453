import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { type LanguageCode, languageCodeSchema } from '../../domain/pack.schema.js';
import { ContentError, type ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES } from '../language-rules.js';
import { type LexiconEntry, parseLexicon } from '../pronunciation/lexicon.js';
import { readYamlFile } from './read-yaml-file.js';
import {
  type CityFile,
  cityFileSchema,
  type LanguageFile,
  languageFileSchema,
  type ScenarioCatalog,
  scenarioCatalogSchema,
  type ScenarioFile,
  scenarioFileSchema,
} from './source.schema.js';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

export interface SourceFile<Data> {
  file: string;
  /** The file name without its extension. */
  key: string;
  data: Data;
}

export interface LanguageSource {
  code: LanguageCode;
  catalog: ScenarioCatalog;
  language: LanguageFile;
  scenarios: SourceFile<ScenarioFile>[];
  cities: SourceFile<CityFile>[];
  lexiconEntries: LexiconEntry[];
  acceptedWords: string[];
}

export function listLanguageCodes(contentDirectory = CONTENT_DIRECTORY): LanguageCode[] {
  return languageCodeSchema.options.filter(code => existsSync(join(contentDirectory, code)));
}

export function loadScenarioCatalog(contentDirectory = CONTENT_DIRECTORY): ScenarioCatalog {
  return readYamlFile(contentDirectory, 'scenarios.yaml', scenarioCatalogSchema);
}

export function readOptionalFile(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8').normalize('NFC') : '';
}

/** Throws one ContentError with the syntax and schema errors of all the language's files. */
export function loadLanguageSource(
  code: LanguageCode,
  contentDirectory = CONTENT_DIRECTORY,
): LanguageSource {
  const problems: ContentProblem[] = [];

  function readDirectory<Data>(directory: string, schema: z.ZodType<Data>): SourceFile<Data>[] {
    const path = join(contentDirectory, directory);
    const fileNames = existsSync(path) ? readdirSync(path).filter(isYamlFileName).sort() : [];
    return fileNames.flatMap(fileName => {
      const file = `${directory}/${fileName}`;
      try {
        const data = readYamlFile(contentDirectory, file, schema);
        return [{ file, key: basename(fileName, '.yaml'), data }];
      } catch (error) {
        if (!(error instanceof ContentError)) throw error;
        problems.push(...error.problems);
        return [];
      }
    });
  }

  const readLanguageFile = (name: string) => readOptionalFile(join(contentDirectory, code, name));
  const source: LanguageSource = {
    code,
    catalog: loadScenarioCatalog(contentDirectory),
    language: readYamlFile(contentDirectory, `${code}/language.yaml`, languageFileSchema),
    scenarios: readDirectory(`${code}/scenarios`, scenarioFileSchema),
    cities: readDirectory(`${code}/cities`, cityFileSchema),
    lexiconEntries: LANGUAGE_RULES[code].hasLexicon
      ? parseLexicon(readLanguageFile('lexicon.tsv'))
      : [],
    acceptedWords: readLanguageFile('accepted-words.txt').split(/\s+/).filter(Boolean),
  };
  if (problems.length > 0) throw new ContentError(problems);
  return source;
}

function isYamlFileName(fileName: string): boolean {
  return fileName.endsWith('.yaml');
}
