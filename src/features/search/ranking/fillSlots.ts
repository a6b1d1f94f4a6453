import type { SlotValues } from '../../../domain/models';
import type { LineEntry, Nameable } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { getEnglishTerm } from '../text/englishTerms';
import type { Hit } from './findHits';
import type { Reading } from './reading';

/** "diabetes" chooses "type 1 diabetes", but less surely than its whole name would. */
const PARTIAL_NAME_FACTOR = 0.7;

/** One for each term of a reading. */
export type TermHits = (Hit | undefined)[];

export interface Filling {
  slotValues: SlotValues;
  termHits: TermHits;
}

function findNameHits(reading: Reading, id: number, { names }: Nameable): TermHits {
  const termHits = reading.terms.map(({ hits, isOptional }) => {
    const hit = hits.get(id);
    return isOptional
      ? undefined
      : hit && hit.field !== 'context'
        ? hit
        : reading.wholeHits.get(id);
  });
  if (!reading.isEnglish) return reading.wholeHits.has(id) ? termHits : [];

  const terms = termHits.flatMap(hit => (hit ? [hit.term, getEnglishTerm(hit.term)] : []));
  const isNamed = names.some(
    name => terms.includes(name.join('')) || name.every(term => terms.includes(term)),
  );
  return termHits.map(hit => {
    if (isNamed) return hit && { ...hit, relevance: hit.isCorrected ? 0.75 : 0.95 };
    if (hit?.field !== 'english') return undefined;
    return { ...hit, relevance: hit.relevance * PARTIAL_NAME_FACTOR };
  });
}

/** Returns, by phrase id, the list items that the query names for the phrase's slots. */
export function chooseItems(index: SearchIndex, reading: Reading, ids: Set<number>) {
  const namedItems = [...ids].flatMap(id => {
    const entry = index.entries[id];
    if (!entry || !('choices' in entry) || entry.choices.length === 0) return [];
    const termHits = findNameHits(reading, id, entry);
    const strength = termHits.reduce((sum, hit) => sum + (hit?.relevance ?? 0), 0);
    return strength > 0 ? { choices: entry.choices, termHits, strength } : [];
  });
  namedItems.sort((first, second) => second.strength - first.strength);

  const fillings = new Map<number, Filling>();
  for (const { choices, termHits } of namedItems) {
    for (const { listId, value } of choices) {
      for (const { id, name } of index.slotsByListId.get(listId) ?? []) {
        const filling = fillings.get(id) ?? { slotValues: {}, termHits: [] };
        // A word that the phrase already has, as "ticket" in "A ticket to…", chooses nothing.
        const isNew = (hit: Hit | undefined, termIndex: number) =>
          hit &&
          !filling.termHits[termIndex] &&
          reading.terms[termIndex]?.hits.get(id)?.field !== 'english';
        if (name in filling.slotValues || !termHits.some(isNew)) continue;

        fillings.set(id, {
          slotValues: { ...filling.slotValues, [name]: value },
          termHits: termHits.map((hit, termIndex) => filling.termHits[termIndex] ?? hit),
        });
      }
    }
  }
  return fillings;
}

/** Gives each number to the slot that counts the word after it, or else to the first free slot. */
export function chooseNumbers({ terms }: Reading, entry: LineEntry, filling: Filling): Filling {
  const slotValues = { ...filling.slotValues };
  const termHits = terms.map(({ term }, termIndex): Hit | undefined => {
    const slots = (entry.numericSlots ?? []).filter(
      ({ name, values }) => !(name in slotValues) && values.includes(term),
    );
    const nextTerm = terms[termIndex + 1]?.term ?? '';
    const countingSlot = entry.numericSlots?.find(({ unitTerms }) => unitTerms.includes(nextTerm));
    const slot = slots.find(other => !countingSlot || other === countingSlot);
    if (!slot || filling.termHits[termIndex]) return filling.termHits[termIndex];

    slotValues[slot.name] = term;
    return { relevance: 1, field: 'english', term, isCorrected: false };
  });
  return { slotValues, termHits };
}
