import type { Favourite, Phrase, SlotValues } from './models';
import { getSlotValue } from './resolveLine';

/** Names every slot's value, so that a favourite keeps its meaning if an update changes a default. */
export function completeSlotValues({ slots = [] }: Phrase, slotValues: SlotValues): SlotValues {
  return Object.fromEntries(slots.map(slot => [slot.name, getSlotValue(slot, slotValues)]));
}

/** Equal for two favourites that say the same sentence. */
export function getFavouriteKey({ phrase, slotValues }: Omit<Favourite, 'createdAt'>): string {
  return phrase.slots
    ? `${phrase.id} ${JSON.stringify(completeSlotValues(phrase, slotValues))}`
    : phrase.id;
}
