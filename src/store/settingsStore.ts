import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { LANGUAGE_CODES } from '../domain/languages';
import type { PlaybackRate } from '../domain/models';
import { createUser, RELATIONS } from '../domain/people';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { parseStoredJson } from '../utils/parseStoredJson';

export const SETTINGS_KEY = 'earshot.settings';

export const SETTING_RANGES = {
  normalRate: { minimum: 0.8, maximum: 1.2, step: 0.1 },
  slowRate: { minimum: 0.4, maximum: 0.8, step: 0.1 },
  radiusM: { minimum: 50, maximum: 500, step: 25 },
};

function createRangeSchema({ minimum, maximum }: { minimum: number; maximum: number }) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

const languageSchema = v.fallback(v.nullable(v.picklist(LANGUAGE_CODES)), null);

/** Omits the items that do not match `itemSchema`, so that one corrupt item costs no other. */
function createListSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  const listSchema = v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform(items => items.filter(item => item !== null)),
  );
  return v.fallback(listSchema, []);
}

const entrySchema = v.pipe(
  v.object({
    group: v.string(),
    key: v.fallback(v.nullable(v.string()), null),
    label: v.fallback(v.string(), ''),
  }),
  v.transform(entry => ({ ...entry, label: entry.label || (entry.key ?? '') })),
  v.check(entry => entry.label !== ''),
);

const personSchema = v.object({
  id: v.string(),
  relation: v.picklist(RELATIONS),
  name: v.fallback(v.string(), ''),
  entries: createListSchema(entrySchema),
});

// Each field falls back alone, so that one corrupt value does not reset the others.
const storedSettingsSchema = v.object({
  currentLanguage: languageSchema,
  normalRate: v.fallback(createRangeSchema(SETTING_RANGES.normalRate), 1),
  slowRate: v.fallback(createRangeSchema(SETTING_RANGES.slowRate), 0.6),
  widgetLanguage: languageSchema,
  widgetSource: v.fallback(v.picklist(['all', 'favourites']), 'all'),
  radiusM: v.fallback(createRangeSchema(SETTING_RANGES.radiusM), 150),
  /** True once the user has answered the location explainer, which ends onboarding. */
  locationPrompted: v.fallback(v.boolean(), false),
  /** Release 1.0 stored this in place of `people`. */
  dietaryRestrictions: createListSchema(v.string()),
  people: createListSchema(v.unknown()),
  stayAddress: v.fallback(v.string(), ''),
  /** The latest choices first, by the id of their slot list. */
  recentSlotValues: v.fallback(
    v.record(v.string(), createListSchema(v.union([v.string(), v.object({ text: v.string() })]))),
    {},
  ),
  /** Null until the user has been asked. */
  speakerGender: v.fallback(v.nullable(v.picklist(['masculine', 'feminine'])), null),
});

const settingsSchema = v.pipe(
  storedSettingsSchema,
  v.transform(({ dietaryRestrictions, people: storedPeople, ...settings }) => {
    const people = v.parse(createListSchema(personSchema), storedPeople);
    const hasUser = people.some(person => person.relation === 'self');
    return {
      ...settings,
      people: hasUser ? people : [createUser(dietaryRestrictions), ...people],
      /** Such as those of an unknown relation. They get no card, but are saved with `people`. */
      unreadablePeople: storedPeople.filter(person => !v.is(personSchema, person)),
    };
  }),
);

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

/** The two ranges overlap, so the slow rate is held at least one step below the normal rate. */
export function getSpeechRate(
  { normalRate, slowRate }: Pick<Settings, 'normalRate' | 'slowRate'>,
  rate: PlaybackRate,
): number {
  const maxSlowRate = Number((normalRate - SETTING_RANGES.slowRate.step).toFixed(2));
  return rate === 'slow' ? Math.min(slowRate, maxSlowRate) : normalRate;
}

/** Loads the settings, and saves every later change. */
export async function createSettingsStore(
  storage: KeyValueStorage,
  onSaveError: () => void,
): Promise<StoreApi<Settings>> {
  const storedSettings = parseStoredJson(await storage.getItem(SETTINGS_KEY), settingsSchema);
  const store = createStore<Settings>(() => storedSettings ?? DEFAULT_SETTINGS);
  store.subscribe(({ unreadablePeople, ...settings }) => {
    const people = [...settings.people, ...unreadablePeople];
    storage.setItem(SETTINGS_KEY, JSON.stringify({ ...settings, people })).catch(onSaveError);
  });
  return store;
}
