import type { SearchableLine } from '../../../database/searchableLineRepository';
import type { City, SlotItem, SlotList, Venue, Word } from '../../../domain/models';

/** An item of a slot list that an entry names. */
export interface Choice extends Pick<SlotItem, 'value' | 'target' | 'pronunciation'> {
  listId: string;
}

export interface ItemNames {
  choices: Choice[];
  /** The content terms of each English name. */
  names: string[][];
}

/** A slot that takes a number or a time. */
export interface NumericSlot {
  name: string;
  values: string[];
  /** The terms of what it counts, such as nights. */
  unitTerms: string[];
}

export interface LineEntry {
  kind: 'line';
  line: SearchableLine;
  numericSlots?: NumericSlot[];
  /** The slots that take a medicine, an allergen or another medical detail. */
  healthSlotNames?: string[];
  conditionTerms?: string[];
}

export type PlaceEntry = ({ kind: 'venue'; venue: Venue } | { kind: 'city'; city: City }) & {
  /** Each name without case, accents and separators. */
  nameKeys: string[];
};

/** A word, or a list item that has none. */
export type ItemEntry = ({ kind: 'word'; word: Word } | { kind: 'item' }) & ItemNames;

export type Entry = LineEntry | ItemEntry | PlaceEntry;

export interface SearchContent {
  lines: SearchableLine[];
  words: Word[];
  slotLists: SlotList[];
  venues: Venue[];
  cities: City[];
}

/** An entry with the texts that lead to it. */
export interface Source {
  entry: Entry;
  english: string;
  /** What a phrase is for, in the same words in every language. */
  intent?: string;
  keywords?: string[];
  /** Text that supports a match but does not name the entry. */
  context?: string;
  targets?: string[];
  pronunciation?: string;
  /** Replies and venues' lines, which are most of a pack, are indexed by content words only. */
  isMinor?: boolean;
}
