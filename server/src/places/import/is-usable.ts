import type { OsmTags } from '../../domain/osm-tags.js';

const LIFECYCLE_STATES = ['disused', 'abandoned', 'demolished', 'construction', 'proposed'];
const FEATURE_KEYS = ['aeroway', 'railway', 'tourism', 'amenity', 'shop', 'highway'];
const RESTRICTED_ACCESS = ['private', 'no', 'military'];

/** A lifecycle tag with another value, such as `disused:amenity=bank`, is only a former use. */
function isDisused(tags: OsmTags): boolean {
  const isMarked = (state: string) =>
    tags[state] === 'yes' ||
    tags.station === state ||
    FEATURE_KEYS.some(key => tags[key] && tags[`${state}:${key}`] === tags[key]);
  return ['closed', 'off'].includes(tags.opening_hours ?? '') || LIFECYCLE_STATES.some(isMarked);
}

function hasNoPassengers(tags: OsmTags): boolean {
  const kinds = [tags.station, tags.usage, tags['railway:traffic_mode']];
  return (
    tags.passenger === 'no' ||
    tags.miniature === 'yes' ||
    kinds.some(kind => ['miniature', 'freight', 'industrial', 'military'].includes(kind ?? ''))
  );
}

/** A joint airport is `military/public`, and the grounds of a public one may be `access=private`. */
function isPublicAerodrome(tags: OsmTags): boolean {
  const type = tags['aerodrome:type'] ?? tags.aerodrome ?? '';
  if (/public|international|regional|civil/.test(type)) return true;
  if (/military|private|gliding/.test(type) || tags.military || tags.landuse === 'military') {
    return false;
  }
  return Boolean(tags.iata) || !RESTRICTED_ACCESS.includes(tags.access ?? '');
}

/** Whether a traveller can enter or use the element. */
export function isUsable(tags: OsmTags): boolean {
  if (isDisused(tags)) return false;
  if (tags.aeroway === 'aerodrome') return isPublicAerodrome(tags);
  return !RESTRICTED_ACCESS.includes(tags.access ?? '') && !hasNoPassengers(tags);
}
