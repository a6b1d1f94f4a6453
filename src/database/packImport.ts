import type { LanguageCode, Pack } from '../domain/models';
import type { Database, SqlStatement } from '../services/Database';
import { countBy, groupBy } from '../utils/collections';
import { DELETE_UNUSED_PLACE_INDEXES } from './placeIndexRepository';
import { createInsertStatements, serializeJson } from './sql';

const CONTENT_TABLES = [
  'packs',
  'packFailures',
  'scenarios',
  'cities',
  'venues',
  'phrases',
  'responses',
  'slotLists',
  'words',
  'searchIndexParts',
];
export const USER_TABLES = ['favourites', 'practiceEvents', 'reviews'];

function createDeleteStatements(tables: string[], languageCode: LanguageCode): SqlStatement[] {
  return tables.map(table => ({
    sql: `DELETE FROM ${table} WHERE languageCode = ?`,
    params: [languageCode],
  }));
}

function createCatalogStatements(pack: Pack): SqlStatement[] {
  const languageCode = pack.code;
  const notesByOwner = groupBy(pack.notes, note => note.ownerId);
  const getNote = (ownerId: string) =>
    notesByOwner.get(ownerId)?.find(note => !note.countryCodes)?.text ?? null;
  const phraseCounts = countBy(pack.phrases, phrase => phrase.ownerId);
  const venueCounts = countBy(pack.venues, venue => venue.cityId);
  return [
    ...createInsertStatements('scenarios', pack.scenarios, scenario => {
      const { id, key, title, group, osmTags, sortOrder, ...details } = scenario;
      const countryNotes = notesByOwner.get(id)?.filter(note => note.countryCodes);
      return {
        id,
        languageCode,
        key,
        title,
        groupName: group,
        osmTags: JSON.stringify(osmTags),
        sortOrder,
        note: getNote(id),
        phraseCount: phraseCounts.get(id) ?? 0,
        details: JSON.stringify({ ...details, languageCode, countryNotes }),
      };
    }),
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
      note: getNote(venue.id),
      details: JSON.stringify({ englishName: venue.englishName, isLargeSite: venue.isLargeSite }),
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
      feminineForm: serializeJson(phrase.feminineForm),
      responseCount: responseCounts.get(phrase.id) ?? 0,
      isKeyPhrase: phrase.isKeyPhrase ? 1 : 0,
      isWidgetEligible: phrase.isWidgetEligible ? 1 : 0,
      details: JSON.stringify({
        slots: phrase.slots,
        template: phrase.template,
        intent: phrase.intent,
        keywords: phrase.keywords,
        isSmallTalk: phrase.isSmallTalk,
        answerInput: phrase.answerInput,
        countryCodes: phrase.countryCodes,
      }),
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
      feminineForm: serializeJson(response.feminineForm),
      details: JSON.stringify({
        slots: response.slots,
        template: response.template,
        answers: response.answers,
        countryCodes: response.countryCodes,
      }),
    })),
    ...createInsertStatements('slotLists', pack.slotLists, list => ({
      languageCode,
      details: JSON.stringify(list),
    })),
    ...createInsertStatements('words', pack.words, word => ({
      languageCode,
      topic: word.topic,
      details: JSON.stringify(word),
    })),
  ];
}

/** Replaces the language's content in one transaction. The USER_TABLES stay. */
export function importPack(database: Database, pack: Pack, sizeBytes: number): Promise<void> {
  return database.executeBatch([
    ...createDeleteStatements(CONTENT_TABLES, pack.code),
    ...createInsertStatements('packs', [pack], () => ({
      languageCode: pack.code,
      version: pack.version,
      contentHash: pack.contentHash,
      sizeBytes,
      downloadedAt: new Date().toISOString(),
      answerPrompt: pack.answerPrompt,
      showLabels: JSON.stringify(pack.showLabels),
      cardParts: JSON.stringify(pack.cardParts),
      pronunciationKey: JSON.stringify(pack.pronunciationKey),
      emergencyNumbers: JSON.stringify(pack.emergencyNumbers),
    })),
    ...createCatalogStatements(pack),
    ...createPhraseStatements(pack),
  ]);
}

/** Removes the language's content together with its rows in the USER_TABLES. */
export function deletePack(database: Database, languageCode: LanguageCode): Promise<void> {
  return database.executeBatch([
    ...createDeleteStatements([...CONTENT_TABLES, ...USER_TABLES], languageCode),
    ...DELETE_UNUSED_PLACE_INDEXES,
  ]);
}
