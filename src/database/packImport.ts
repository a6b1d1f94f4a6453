import type { LanguageCode, Pack, SpokenLine } from '../domain/models';
import type { Database, SqlStatement } from '../services/Database';
import { countBy } from '../utils/collections';
import { createInsertStatements } from './sql';

const CONTENT_TABLES = [
  'packs',
  'packFailures',
  'scenarios',
  'cities',
  'venues',
  'phrases',
  'responses',
];
const USER_TABLES = ['favourites', 'practiceEvents'];

function createDeleteStatements(tables: string[], languageCode: LanguageCode): SqlStatement[] {
  return tables.map(table => ({
    sql: `DELETE FROM ${table} WHERE languageCode = ?`,
    params: [languageCode],
  }));
}

function serializeLine(line: SpokenLine | undefined): string | null {
  return line ? JSON.stringify(line) : null;
}

function createCatalogStatements(pack: Pack): SqlStatement[] {
  const languageCode = pack.code;
  const notesByOwner = new Map(pack.notes.map(note => [note.ownerId, note.text]));
  const phraseCounts = countBy(pack.phrases, phrase => phrase.ownerId);
  const venueCounts = countBy(pack.venues, venue => venue.cityId);
  return [
    ...createInsertStatements('scenarios', pack.scenarios, scenario => ({
      id: scenario.id,
      languageCode,
      key: scenario.key,
      title: scenario.title,
      groupName: scenario.group,
      osmTags: JSON.stringify(scenario.osmTags),
      sortOrder: scenario.sortOrder,
      note: notesByOwner.get(scenario.id) ?? null,
      phraseCount: phraseCounts.get(scenario.id) ?? 0,
    })),
    ...createInsertStatements('cities', pack.cities, city => ({
      id: city.id,
      languageCode,
      name: city.name,
      localName: city.localName ?? null,
      countryCode: city.countryCode,
      lat: city.lat,
      lon: city.lon,
      radiusKm: city.radiusKm,
      venueCount: venueCounts.get(city.id) ?? 0,
    })),
    ...createInsertStatements('venues', pack.venues, venue => ({
      id: venue.id,
      languageCode,
      cityId: venue.cityId,
      name: venue.name,
      localName: venue.localName ?? null,
      kind: venue.kind ?? null,
      scenarioId: venue.scenarioId,
      lat: venue.lat,
      lon: venue.lon,
      osmId: venue.osmId,
      matchRadiusM: venue.matchRadiusM,
      note: notesByOwner.get(venue.id) ?? null,
    })),
  ];
}

function createPhraseStatements(pack: Pack): SqlStatement[] {
  const languageCode = pack.code;
  const responseCounts = countBy(pack.responses, response => response.phraseId);
  return [
    ...createInsertStatements('phrases', pack.phrases, phrase => ({
      id: phrase.id,
      languageCode,
      ownerId: phrase.ownerId,
      english: phrase.english,
      target: phrase.target,
      pronunciation: phrase.pronunciation,
      audioText: phrase.audioText,
      sortOrder: phrase.sortOrder,
      section: phrase.section ?? null,
      speakerRole: phrase.speakerRole,
      dietaryRestriction: phrase.dietaryRestriction ?? null,
      feminineForm: serializeLine(phrase.feminineForm),
      responseCount: responseCounts.get(phrase.id) ?? 0,
    })),
    ...createInsertStatements('responses', pack.responses, response => ({
      id: response.id,
      languageCode,
      phraseId: response.phraseId,
      target: response.target,
      pronunciation: response.pronunciation,
      audioText: response.audioText,
      meaning: response.meaning,
      sortOrder: response.sortOrder,
      suitability: response.suitability ?? null,
      feminineForm: serializeLine(response.feminineForm),
    })),
  ];
}

/** Replaces the language's content in one transaction. Favourites and practice events stay. */
export function importPack(database: Database, pack: Pack, sizeBytes: number): Promise<void> {
  return database.executeBatch([
    ...createDeleteStatements(CONTENT_TABLES, pack.code),
    ...createInsertStatements('packs', [pack], () => ({
      languageCode: pack.code,
      version: pack.version,
      sizeBytes,
      downloadedAt: new Date().toISOString(),
      answerPrompt: pack.answerPrompt,
      pronunciationKey: JSON.stringify(pack.pronunciationKey),
      emergencyNumbers: JSON.stringify(pack.emergencyNumbers),
    })),
    ...createCatalogStatements(pack),
    ...createPhraseStatements(pack),
  ]);
}

/** Removes the language's content together with its favourites and practice events. */
export function deletePack(database: Database, languageCode: LanguageCode): Promise<void> {
  return database.executeBatch(
    createDeleteStatements([...CONTENT_TABLES, ...USER_TABLES], languageCode),
  );
}
