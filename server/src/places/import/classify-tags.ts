import type { OsmTags } from '../../domain/osm-tags.js';

export type TagClassifier = (tags: OsmTags) => string | undefined;

const EATERIES = ['restaurant', 'fast_food', 'food_court'];

// These keys refine another tag, and alone mean nothing: a cemetery also has a religion.
const REFINEMENT_CONDITIONS: Partial<Record<string, (tags: OsmTags, value: string) => boolean>> = {
  cuisine: ({ amenity = '' }, value) =>
    EATERIES.includes(amenity) || (value === 'tapas' && ['bar', 'pub'].includes(amenity)),
  religion: ({ amenity }) => amenity === 'place_of_worship',
  station: ({ railway = '', train }) => ['station', 'halt'].includes(railway) && train !== 'yes',
};

// The first matching key wins: a hotel with a restaurant is a hotel. Other keys come last.
const KEY_PRIORITY = ['aeroway', 'station', 'railway', 'tourism', 'cuisine', 'religion', 'amenity'];

const LIFECYCLE_STATES = ['disused', 'abandoned', 'demolished', 'construction', 'proposed'];
const FEATURE_KEYS = ['aeroway', 'railway', 'tourism', 'amenity', 'shop', 'highway'];

/** A lifecycle tag with another value, such as `disused:amenity=bank`, is only a former use. */
function isDisused(tags: OsmTags): boolean {
  const isMarked = (state: string) =>
    tags[state] === 'yes' ||
    tags.station === state ||
    FEATURE_KEYS.some(key => tags[key] && tags[`${state}:${key}`] === tags[key]);
  return ['closed', 'off'].includes(tags.opening_hours ?? '') || LIFECYCLE_STATES.some(isMarked);
}

/** Many metro stations have only the transport mode's own key, such as `subway=yes`. */
function inferStationKind(tags: OsmTags): string | undefined {
  return tags.railway && ['subway', 'light_rail', 'monorail'].find(mode => tags[mode] === 'yes');
}

/** The classifier returns the value of the most specific tag that `catalog` lists. */
export function createTagClassifier(catalog: Record<string, { osmTags: string[] }>): TagClassifier {
  const knownTags = new Set(Object.values(catalog).flatMap(({ osmTags }) => osmTags));
  const keys = new Set([...KEY_PRIORITY, ...[...knownTags].map(tag => tag.replace(/=.*/, ''))]);

  return tags => {
    for (const key of keys) {
      const values = tags[key] ?? (key === 'station' ? inferStationKind(tags) : undefined);
      const category = values
        ?.split(';')
        .map(value => value.trim().toLowerCase())
        .find(
          value =>
            knownTags.has(`${key}=${value}`) && (REFINEMENT_CONDITIONS[key]?.(tags, value) ?? true),
        );
      if (category) return isDisused(tags) ? undefined : category;
    }
    return undefined;
  };
}
