import MiniSearch, { type Options } from 'minisearch';
import type { LanguageCode, Slot } from '../../../domain/models';
import { countBy, groupBy } from '../../../utils/collections';
import {
  createDocument,
  ENGLISH_FIELDS,
  FOREIGN_FIELDS,
  type SearchDocument,
} from './createDocument';
import type { Entry, PlaceEntry, SearchContent } from './entries';
import { listSourceFactories } from './listSources';
import { listNumerals, type Numeral } from './numerals';

/** Increase it when the entries, the terms or the library change: stored indexes are then rebuilt. */
export const INDEX_FORMAT = 3;

const CHUNK_SIZE = 40;

export interface SearchIndex {
  code: LanguageCode;
  /** A document's id is the index of its entry. */
  entries: Entry[];
  english: MiniSearch<SearchDocument>;
  foreign: MiniSearch<SearchDocument>;
  numerals: Numeral[];
  /** How many entries have each sound key. */
  keyCounts: Map<string, number>;
  /** The slots that take each list, with the ids of their phrases. */
  slotsByListId: Map<string, { id: number; name: string }[]>;
  places: { id: number; entry: PlaceEntry }[];
}

function createOptions(fields: readonly string[]): Options<SearchDocument> {
  return {
    fields: [...fields],
    tokenize: text => (text === '' ? [] : text.split(' ')),
    processTerm: term => term,
  };
}

/** Returns the index as text for `parseSearchIndex`. It yields to the UI between chunks. */
export async function buildSearchIndex(code: LanguageCode, content: SearchContent) {
  const english = new MiniSearch(createOptions(ENGLISH_FIELDS));
  const foreign = new MiniSearch(createOptions(FOREIGN_FIELDS));
  const yieldToUi = () => new Promise<void>(resolve => setTimeout(resolve, 0));
  const entries: Entry[] = [];
  const soundKeys: string[] = [];
  for (const [id, createSource] of listSourceFactories(content).entries()) {
    const source = createSource();
    const document = createDocument(code, source, id);
    entries.push(source.entry);
    english.add(document);
    foreign.add(document);
    soundKeys.push(...(document.sound?.split(' ') ?? []));
    if ((id + 1) % CHUNK_SIZE === 0) await yieldToUi();
  }
  const jsonLines: string[] = [];
  const keyCounts = [...countBy(soundKeys, key => key)];
  for (const part of [entries, english, foreign, keyCounts, listNumerals(content.words)]) {
    await yieldToUi();
    jsonLines.push(JSON.stringify(part));
  }
  return jsonLines.join('\n');
}

export function parseSearchIndex(code: LanguageCode, text: string): SearchIndex {
  const [entriesJson = '', englishJson = '', foreignJson = '', keysJson = '', numeralsJson = ''] =
    text.split('\n');
  const entries = JSON.parse(entriesJson) as Entry[];
  const slots: (Slot & { id: number })[] = [];
  const places: SearchIndex['places'] = [];
  entries.forEach((entry, id) => {
    if (entry.kind === 'line') entry.line.slots?.forEach(slot => slots.push({ ...slot, id }));
    else if ('nameKeys' in entry) places.push({ id, entry });
  });
  return {
    code,
    entries,
    english: MiniSearch.loadJSON(englishJson, createOptions(ENGLISH_FIELDS)),
    foreign: MiniSearch.loadJSON(foreignJson, createOptions(FOREIGN_FIELDS)),
    numerals: JSON.parse(numeralsJson) as Numeral[],
    keyCounts: new Map(JSON.parse(keysJson) as [string, number][]),
    slotsByListId: groupBy(slots, slot => slot.listId),
    places,
  };
}
