import type { Answer, SlotItem, SlotList, SlotValue, SlotValues } from '../../domain/models';
import { dedupeBy, sortBy } from '../../utils/collections';
import { foldAccents } from '../../utils/foldAccents';

const MAX_RECENT_COUNT = 4;

export function getValueKey(value: SlotValue): string {
  return JSON.stringify(value);
}

/** Undefined when `list` cannot say `value`. */
export function getValueLabel(list: SlotList, value: SlotValue): string | undefined {
  if (typeof value !== 'string') return list.typedTemplate && value.text;
  return list.items.find(item => item.value === value)?.label;
}

/** Drops the values that are not of `line`'s slots, or that an update removed from their list. */
export function keepListedValues(line: Answer, values: SlotValues, lists: SlotList[]): SlotValues {
  const entries = (line.slots ?? []).flatMap(({ name, listId }) => {
    const list = lists.find(({ id }) => id === listId);
    const value = values[name];
    return list && value && getValueLabel(list, value) ? [[name, value] as const] : [];
  });
  return Object.fromEntries(entries);
}

export function addRecentValue(recentValues: SlotValue[], value: SlotValue): SlotValue[] {
  return dedupeBy([value, ...recentValues], getValueKey).slice(0, MAX_RECENT_COUNT);
}

/** Matches either language. Labels that start with `query` come first. */
export function findItems(items: SlotItem[], query: string): SlotItem[] {
  const foldedQuery = foldAccents(query);
  const matches = items.filter(({ label, target }) =>
    foldAccents(`${label} ${target}`).includes(foldedQuery),
  );
  return sortBy(matches, ({ label }) => (foldAccents(label).startsWith(foldedQuery) ? 0 : 1));
}
