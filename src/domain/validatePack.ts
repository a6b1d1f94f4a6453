import * as v from 'valibot';
import { vPack } from '../api/schema/valibot.gen';
import type { LanguageCode, Pack } from './models';
import { PackError } from './PackError';
import { UNIVERSAL_SCENARIO_KEYS } from './scenarioKeys';

const SUPPORTED_SCHEMA_VERSION = 2;

const newerPackSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SUPPORTED_SCHEMA_VERSION)),
});
const identifiedSchema = v.object({ id: v.string() });

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const item = issue.path?.map(({ input }) => input).find(input => v.is(identifiedSchema, input));
  return `${v.getDotPath(issue) ?? 'body'}${item ? ` of "${item.id}"` : ''}: ${issue.message}`;
}

function assertReferences(pack: Pack): void {
  const { scenarios, cities, venues, slotLists } = pack;
  const ids = new Set([...scenarios, ...cities, ...venues, ...slotLists].map(item => item.id));
  const assertKnown = (itemId: string, field: string, id: string) => {
    if (!ids.has(id)) throw new PackError('invalid', `${field} of "${itemId}": no item "${id}"`);
  };
  for (const { id, cityId, scenarioId } of venues) {
    assertKnown(id, 'cityId', cityId);
    assertKnown(id, 'scenarioId', scenarioId);
  }
  for (const { id, ownerId, slots } of pack.phrases) {
    assertKnown(id, 'ownerId', ownerId);
    slots?.forEach(slot => assertKnown(id, 'slots', slot.listId));
  }
}

function skipPhrasesWithoutResponse(pack: Pack): Pack {
  const answeredIds = new Set(pack.responses.map(response => response.phraseId));
  const phrases = pack.phrases.filter(phrase => {
    const isAnswered = answeredIds.has(phrase.id);
    if (!isAnswered) console.warn(`Skipped phrase "${phrase.id}": it has no response`);
    return isAnswered;
  });
  return { ...pack, phrases };
}

/** No correction halves a pack, so one that would is taken for a faulty publication. */
function assertComplete({ scenarios, phrases }: Pack, installedPhraseCount: number): void {
  const missingKey = UNIVERSAL_SCENARIO_KEYS.find(key => !scenarios.some(item => item.key === key));
  if (missingKey) throw new PackError('incomplete', `scenarios: no key "${missingKey}"`);
  if (phrases.length <= installedPhraseCount / 2) {
    const detail = `phrases: ${phrases.length} usable, ${installedPhraseCount} installed`;
    throw new PackError('incomplete', detail);
  }
}

/** Returns the pack to import. Throws a PackError when `body` is not a usable pack. */
export function validatePack(
  body: unknown,
  expectedCode: LanguageCode,
  installedPhraseCount = 0,
): Pack {
  if (v.is(newerPackSchema, body)) throw new PackError('newerSchema');

  const result = v.safeParse(vPack, body, { abortEarly: true });
  if (!result.success) throw new PackError('invalid', describeIssue(result.issues[0]));
  if (result.output.code !== expectedCode) {
    throw new PackError('invalid', `code: "${result.output.code}", expected "${expectedCode}"`);
  }
  assertReferences(result.output);
  const pack = skipPhrasesWithoutResponse(result.output);
  assertComplete(pack, installedPhraseCount);
  return pack;
}
