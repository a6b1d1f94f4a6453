import { listCities, listLanguageVenues } from '../../../database/catalogRepository';
import { listSlotLists } from '../../../database/phraseRepository';
import { listSearchableLines } from '../../../database/searchableLineRepository';
import {
  findPackRevision,
  hasSearchIndex,
  saveSearchIndex,
} from '../../../database/searchIndexRepository';
import { listWords } from '../../../database/wordRepository';
import type { LanguageCode } from '../../../domain/models';
import type { Database } from '../../../services/Database';
import { WORD_TOPICS } from '../../words/topics';
import type { SearchContent } from './entries';
import { buildSearchIndex, INDEX_FORMAT } from './searchIndex';

export async function loadSearchContent(
  database: Database,
  code: LanguageCode,
): Promise<SearchContent> {
  return {
    lines: await listSearchableLines(database, code),
    words: await listWords(database, code, WORD_TOPICS),
    slotLists: await listSlotLists(database, code),
    venues: await listLanguageVenues(database, code),
    cities: (await listCities(database)).filter(city => city.languageCode === code),
  };
}

/**
 * Builds and stores the index unless it is stored, and then returns its text. When the save fails,
 * as on a full phone, that text is all that Search has.
 */
export async function buildMissingIndex(
  database: Database,
  code: LanguageCode,
): Promise<string | null> {
  if (await hasSearchIndex(database, code, INDEX_FORMAT)) return null;

  const packRevision = await findPackRevision(database, code);
  const text = await buildSearchIndex(code, await loadSearchContent(database, code));
  await saveSearchIndex(database, { code, format: INDEX_FORMAT, packRevision, text }).catch(
    (error: unknown) => console.warn(`Saving the search index of ${code} failed`, error),
  );
  return text;
}
