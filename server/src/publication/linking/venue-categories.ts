import type { ScenarioCatalog } from '../../content/schemas/catalog.schema.js';
import { getTagValue } from '../../domain/osm-tags.js';
import type { Pack, Venue } from '../../domain/pack.schema.js';

// For a scenario without osmTags.
const FALLBACK_CATEGORY = 'restaurant';

export interface LinkCategories {
  /** A place of these categories may link by any kind of name match. */
  compatible: string[];
  /** These include the others in the scenario's `linkGroup`, which need an identical name. */
  related: string[];
}

function findScenario({ scenarios }: Pack, venue: Venue) {
  return scenarios.find(({ id }) => id === venue.scenarioId);
}

export function getVenueCategory(pack: Pack, venue: Venue): string {
  return findScenario(pack, venue)?.osmTags.map(getTagValue)[0] ?? FALLBACK_CATEGORY;
}

export function listLinkCategories(
  pack: Pack,
  venue: Venue,
  catalog: ScenarioCatalog,
): LinkCategories {
  const { osmTags = [], linkGroup } = catalog[findScenario(pack, venue)?.key ?? ''] ?? {};
  const own = osmTags.map(getTagValue);
  if (!linkGroup) return { compatible: own, related: own };
  const related = Object.values(catalog)
    .filter(scenario => scenario.linkGroup === linkGroup)
    .flatMap(scenario => scenario.osmTags.map(getTagValue));
  // Mappers and writers disagree on what is a café, a bar or a restaurant. In the other groups a
  // similar name is often a neighbour, such as a cathedral's museum.
  return { compatible: linkGroup === 'food' ? related : own, related };
}
