import type { SlotValues } from '../../../domain/models';
import { countBy, sortBy } from '../../../utils/collections';
import type { ItemEntry, LineEntry } from '../indexing/entries';
import { isHealthWord } from '../indexing/healthDetails';
import type { SearchIndex } from '../indexing/searchIndex';
import { getEnglishTerm } from '../text/englishTerms';
import type { Hit } from './findHits';
import type { Interpretation } from './interpretation';

/** By how the query names an item: "station" is only a part of "railway station". */
const NAME_RELEVANCE = 0.95;
const CORRECTED_NAME_RELEVANCE = 0.75;
const PARTIAL_NAME_FACTOR = 0.7;
/** Prefers Bag to Suitcase for "bag", although the two are synonyms. */
const LITERAL_BONUS = 0.01;

/** One for each term of an interpretation. */
export type TermHits = (Hit | undefined)[];

export interface SlotAssignment {
  slotValues: SlotValues;
  termHits: TermHits;
}

function findNameHits(interpretation: Interpretation, id: number, entry: ItemEntry): TermHits {
  const wholeHit = interpretation.wholeHits.get(id);
  const termHits = interpretation.terms.map(({ hits, isOptional }) => {
    if (isOptional) return undefined;
    const hit = hits.get(id);
    return hit && hit.field !== 'context' ? hit : wholeHit;
  });
  if (!interpretation.isEnglish) return wholeHit ? termHits : [];

  const terms = termHits.flatMap(hit => (hit ? [hit.term, getEnglishTerm(hit.term)] : []));
  const isNamed = entry.names.some(
    name => terms.includes(name.join('')) || name.every(term => terms.includes(term)),
  );
  const word = entry.kind === 'word' ? entry.word : undefined;
  return termHits.map(hit => {
    if (!hit) return undefined;
    if (isNamed) {
      return { ...hit, relevance: hit.isCorrected ? CORRECTED_NAME_RELEVANCE : NAME_RELEVANCE };
    }
    if (hit.field !== 'english' || isHealthWord(word)) return undefined;
    // Part of a food's name may be another food, as ice is of ice cream.
    const isCorrected = hit.isCorrected || word?.category === 'food';
    return { ...hit, isCorrected, relevance: hit.relevance * PARTIAL_NAME_FACTOR };
  });
}

/** The items that the query names, the most relevant first. */
function listNamedItems(index: SearchIndex, interpretation: Interpretation, ids: Set<number>) {
  const items = [...ids].flatMap(id => {
    const entry = index.entries[id];
    if (!entry || !('choices' in entry) || entry.choices.length === 0) return [];

    const termHits = findNameHits(interpretation, id, entry);
    const relevance = termHits.reduce((sum, hit) => sum + (hit?.relevance ?? 0), 0);
    if (relevance === 0) return [];

    const hasOwnName = entry.names[0]?.every(name => termHits.some(hit => hit?.term === name));
    const isLiteral = interpretation.terms.some(({ word }) => word === entry.choices[0]?.value);
    return {
      choices: entry.choices,
      termHits,
      relevance: relevance + LITERAL_BONUS * (Number(isLiteral) + Number(hasOwnName)),
      // Health words that share a keyword are the members of a class, as of "diabetic".
      classKey:
        entry.kind === 'word' && isHealthWord(entry.word) && !hasOwnName
          ? `${entry.word.category} ${termHits.map(hit => hit?.term).join()}`
          : null,
    };
  });
  const classSizes = countBy(items, ({ classKey }) => classKey);
  return sortBy(
    items.filter(({ classKey }) => classKey === null || classSizes.get(classKey) === 1),
    ({ relevance }) => -relevance,
  );
}

/** Returns, by phrase id, the list items that the query names for the phrase's slots. */
export function chooseItems(index: SearchIndex, interpretation: Interpretation, ids: Set<number>) {
  const assignments = new Map<number, SlotAssignment>();
  for (const { choices, termHits } of listNamedItems(index, interpretation, ids)) {
    for (const { listId, value } of choices) {
      for (const { id, name } of index.slotsByListId.get(listId) ?? []) {
        const assignment = assignments.get(id) ?? { slotValues: {}, termHits: [] };
        // A word that the phrase already has, as "ticket" in "A ticket to…", chooses nothing.
        const isNew = (hit: Hit | undefined, termIndex: number) =>
          hit &&
          !assignment.termHits[termIndex] &&
          interpretation.terms[termIndex]?.hits.get(id)?.field !== 'english';
        if (name in assignment.slotValues || !termHits.some(isNew)) continue;

        assignments.set(id, {
          slotValues: { ...assignment.slotValues, [name]: value },
          termHits: termHits.map((hit, termIndex) => assignment.termHits[termIndex] ?? hit),
        });
      }
    }
  }
  return assignments;
}

/** Gives each number to the slot that counts the word after it, or else to the first free slot. */
export function chooseNumbers(
  { terms }: Interpretation,
  entry: LineEntry,
  assignment: SlotAssignment,
): SlotAssignment {
  const slotValues = { ...assignment.slotValues };
  const termHits = terms.map(({ term }, termIndex): Hit | undefined => {
    const slots = (entry.numericSlots ?? []).filter(
      ({ name, values }) => !(name in slotValues) && values.includes(term),
    );
    const nextTerm = terms[termIndex + 1]?.term ?? '';
    const countingSlot = entry.numericSlots?.find(({ unitTerms }) => unitTerms.includes(nextTerm));
    const slot = slots.find(other => !countingSlot || other === countingSlot);
    if (!slot || assignment.termHits[termIndex]) return assignment.termHits[termIndex];

    slotValues[slot.name] = term;
    return { relevance: 1, field: 'english', term, isCorrected: false };
  });
  return { slotValues, termHits };
}
