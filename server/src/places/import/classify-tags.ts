import type { OsmTags } from '../../domain/osm-tags.js';
import { isUsable } from './is-usable.js';
import { normalizeTags } from './normalize-tags.js';

export interface Classification {
  category: string;
  /** The further uses of the same element, such as a hotel's restaurant. */
  otherCategories: string[];
  /** Every use has one of the catalog's `minorOsmTags`. */
  isMinor: boolean;
}

export type TagClassifier = (tags: OsmTags) => Classification | undefined;

type Catalog = Record<string, { osmTags: string[]; minorOsmTags?: string[] }>;
type Tag = [key: string, value: string];

// The first matching key gives `category`: a hotel with a restaurant is a hotel.
const KEY_PRIORITY = ['aeroway', 'station', 'railway', 'tourism', 'cuisine', 'religion', 'amenity'];

const EATERIES = ['amenity=restaurant', 'amenity=fast_food', 'amenity=food_court'];

// These keys replace one of the listed tags, and alone mean nothing: a cemetery has a religion.
const REFINED_TAGS: Partial<Record<string, (value: string, tags: OsmTags) => string[]>> = {
  cuisine: value => (value === 'tapas' ? [...EATERIES, 'amenity=bar', 'amenity=pub'] : EATERIES),
  religion: () => ['amenity=place_of_worship'],
  station: (_, { train }) =>
    train === 'yes' ? [] : ['railway=station', 'railway=halt', 'aerialway=station'],
};

// An unnamed one is usually a flower bed or a back yard.
const NAMED_ONLY_TAGS = ['leisure=garden', 'tourism=attraction'];
const GENERIC_TAG = 'tourism=attraction';

function listValues(values: string | undefined): string[] {
  return values?.split(';').map(value => value.trim().toLowerCase()) ?? [];
}

function formatTag([key, value]: Tag): string {
  return `${key}=${value}`;
}

function applyRefinements(knownTags: Tag[], tags: OsmTags): Tag[] {
  const listRefinedTags = ([key, value]: Tag) => REFINED_TAGS[key]?.(value, tags);
  const isPresent = (tag: string) => {
    const [key = '', value = ''] = tag.split('=');
    return listValues(tags[key]).includes(value);
  };
  const validTags = knownTags.filter(tag => listRefinedTags(tag)?.some(isPresent) ?? true);
  const replacedTags = validTags.flatMap(tag => listRefinedTags(tag) ?? []);
  return validTags.filter(tag => !replacedTags.includes(formatTag(tag)));
}

/** The categories are the values of the most specific tags that `catalog` lists. */
export function createTagClassifier(catalog: Catalog): TagClassifier {
  const scenarios = Object.values(catalog);
  const catalogTags = new Set(scenarios.flatMap(({ osmTags }) => osmTags));
  const minorTags = new Set(scenarios.flatMap(({ minorOsmTags = [] }) => minorOsmTags));
  const keys = new Set([...KEY_PRIORITY, ...[...catalogTags].map(tag => tag.replace(/=.*/, ''))]);
  const isMinor = (tag: Tag) => minorTags.has(formatTag(tag));

  return elementTags => {
    const tags = normalizeTags(elementTags);
    const knownTags: Tag[] = [];
    for (const key of keys) {
      if (tags[key] === undefined) continue;
      for (const value of listValues(tags[key])) {
        const tag = formatTag([key, value]);
        const lacksName = !tags.name && NAMED_ONLY_TAGS.includes(tag);
        if (catalogTags.has(tag) && !lacksName) knownTags.push([key, value]);
      }
    }
    if (knownTags.length === 0 || !isUsable(tags)) return undefined;

    const uses = applyRefinements(knownTags, tags)
      .filter((tag, _, allTags) => allTags.length === 1 || formatTag(tag) !== GENERIC_TAG)
      .sort((first, second) => Number(isMinor(first)) - Number(isMinor(second)));
    const [category, ...otherCategories] = new Set(uses.map(([, value]) => value));
    return category ? { category, otherCategories, isMinor: uses.every(isMinor) } : undefined;
  };
}
