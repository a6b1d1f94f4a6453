import type { Pack, Venue } from '../../domain/pack.schema.js';
import { getTagValue } from '../../domain/osm-tags.js';

// Mappers and writers disagree on what is a café, a bar or a restaurant, so all of these can link.
const FOOD_SCENARIO_KEYS = ['cafe', 'restaurant', 'bakery', 'bar', 'winery', 'fromagerie'];

// For a scenario without osmTags, such as fado_house.
const FALLBACK_CATEGORY = 'restaurant';

function listCategories(scenarios: Pack['scenarios']): string[] {
  return scenarios.flatMap(({ osmTags }) => osmTags.map(getTagValue));
}

function listOwnCategories({ scenarios }: Pack, venue: Venue): string[] {
  return listCategories(scenarios.filter(({ id }) => id === venue.scenarioId));
}

export function getVenueCategory(pack: Pack, venue: Venue): string {
  return listOwnCategories(pack, venue)[0] ?? FALLBACK_CATEGORY;
}

/** Lists the categories of the places that `venue` may link to. */
export function listCompatibleCategories(pack: Pack, venue: Venue): string[] {
  const foodCategories = listCategories(
    pack.scenarios.filter(({ key }) => FOOD_SCENARIO_KEYS.includes(key)),
  );
  return foodCategories.includes(getVenueCategory(pack, venue))
    ? foodCategories
    : listOwnCategories(pack, venue);
}
