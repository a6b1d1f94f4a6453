import type { Answer, Slot, SlotValue, SlotValues } from './models';

/** The latest choices first, by the id of their slot list. */
export type RecentSlotValues = Record<string, SlotValue[]>;

const NAME_LIST_ID = /\.(name|surname|first_name)$/;
const THIRD_PERSON = /\b(he|she|his|her|their|son|daughter|child)\b/i;

/** Whether `slot` holds another person's name, as in "Her name is Alex". */
export function namesOtherPerson({ english }: Answer, { listId }: Slot): boolean {
  return NAME_LIST_ID.test(listId) && THIRD_PERSON.test(english);
}

/**
 * Replaces a sample name with the latest typed one. An address or a room number is not reused,
 * because it changes during a trip. Returns `slotValues` itself when it adds nothing.
 */
export function addOwnNames(
  line: Answer,
  slotValues: SlotValues,
  recentValues: RecentSlotValues,
): SlotValues {
  const names = (line.slots ?? []).flatMap(slot => {
    const isOwnName = NAME_LIST_ID.test(slot.listId) && !namesOtherPerson(line, slot);
    const value = recentValues[slot.listId]?.[0];
    return isOwnName && typeof value === 'object' ? [[slot.name, value] as const] : [];
  });
  return names.length > 0 ? { ...Object.fromEntries(names), ...slotValues } : slotValues;
}
