import type { LanguageCode, Phrase, Response } from '../domain/models';
import type { Database } from '../services/Database';
import { getVenueTitle } from '../domain/venueTitle';
import { listLanguageVenues, listScenarios } from './catalogRepository';
import {
  parsePhraseRow,
  parseResponseRow,
  type PhraseRow,
  type ResponseRow,
} from './phraseRepository';

/** A phrase, or a reply under the id of its phrase, with what a result row shows and ranks by. */
export interface SearchableLine extends Phrase {
  ownerTitle: string;
  isReply?: true;
  isVenueLine?: true;
  /** The group of its scenario. */
  group?: string;
}

type Owner = Pick<SearchableLine, 'ownerTitle' | 'isVenueLine' | 'group'>;

async function listOwners(database: Database, code: LanguageCode): Promise<Map<string, Owner>> {
  const owners = new Map<string, Owner>();
  for (const { id, title, group } of await listScenarios(database, code)) {
    owners.set(id, { ownerTitle: title, group });
  }
  for (const venue of await listLanguageVenues(database, code)) {
    owners.set(venue.id, { ownerTitle: getVenueTitle(venue), isVenueLine: true });
  }
  return owners;
}

async function queryLines(
  database: Database,
  code: LanguageCode,
  condition = '1',
  params: string[] = [],
): Promise<SearchableLine[]> {
  const owners = await listOwners(database, code);
  const rows = await database.executeQuery<PhraseRow>(
    `SELECT * FROM phrases WHERE languageCode = ? AND (${condition}) ORDER BY rowid`,
    [code, ...params],
  );
  return rows
    .map(parsePhraseRow)
    .map(phrase => ({ ...phrase, ownerTitle: '', ...owners.get(phrase.ownerId) }));
}

function createReplyLine(response: Response, phrase: SearchableLine): SearchableLine {
  const { target, pronunciation, audioText, english, feminineForm } = response;
  const { id, languageCode, ownerId, ownerTitle, isVenueLine, isSmallTalk } = phrase;
  return {
    ...{ target, pronunciation, audioText, english, feminineForm },
    ...{ id, languageCode, ownerId, ownerTitle, isVenueLine, isSmallTalk },
    speakerRole: phrase.speakerRole === 'staff' ? 'traveller' : 'staff',
    countryCodes: response.countryCodes ?? phrase.countryCodes,
    responseCount: 0,
    isReply: true,
  };
}

/** Lists every phrase, then the scenarios' replies, then the venues'. */
export async function listSearchableLines(database: Database, code: LanguageCode) {
  const phrases = await queryLines(database, code);
  const phrasesById = new Map(phrases.map(phrase => [phrase.id, phrase]));
  const rows = await database.executeQuery<ResponseRow>(
    'SELECT * FROM responses WHERE languageCode = ?',
    [code],
  );
  const replies = rows.map(parseResponseRow).flatMap(response => {
    const phrase = phrasesById.get(response.phraseId);
    return phrase ? createReplyLine(response, phrase) : [];
  });
  return [
    ...phrases,
    ...replies.filter(reply => !reply.isVenueLine),
    ...replies.filter(reply => reply.isVenueLine),
  ];
}

/** Lists the fill-ins, and the phrases that have `intent`. */
export function listPhrasesForWords(database: Database, code: LanguageCode, intent: string) {
  return queryLines(database, code, 'instr(details, ?) > 0 OR instr(details, ?) > 0', [
    '"slots":',
    `"intent":${JSON.stringify(intent)}`,
  ]);
}
