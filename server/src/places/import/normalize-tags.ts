import type { OsmTags } from '../../domain/osm-tags.js';

const AMENITIES_BY_HEALTHCARE: Partial<Record<string, string>> = {
  pharmacy: 'pharmacy',
  doctor: 'doctors',
  dentist: 'dentist',
  clinic: 'clinic',
  hospital: 'hospital',
};

// These occur with every transport mode, so only the mode's own key classifies them.
const ANY_MODE_TAGS = ['railway=platform', 'railway=stop', 'highway=platform'];

const STATION_KINDS = ['subway', 'light_rail', 'monorail', 'funicular'];

// By transport mode. A metro platform has no entry, since it lies under other places.
const STOP_TAGS: Record<string, OsmTags> = {
  train: { railway: 'platform' },
  tram: { railway: 'tram_stop' },
  light_rail: { railway: 'tram_stop' },
  ferry: { amenity: 'ferry_terminal' },
  bus: { highway: 'bus_stop' },
  trolleybus: { highway: 'bus_stop' },
};
const STATION_TAGS: Record<string, OsmTags> = {
  train: { railway: 'station' },
  ...Object.fromEntries(STATION_KINDS.map(kind => [kind, { railway: 'station' }])),
  tram: { railway: 'tram_stop' },
  ferry: { amenity: 'ferry_terminal' },
  aerialway: { aerialway: 'station' },
  bus: { amenity: 'bus_station' },
  trolleybus: { amenity: 'bus_station' },
};

function findMode(tags: OsmTags, modes: string[]): string | undefined {
  return modes.find(mode => tags[mode] === 'yes');
}

function isUnderground({ tunnel, layer, level, location }: OsmTags): boolean {
  return tunnel === 'yes' || location === 'underground' || Number(layer ?? level) < 0;
}

/** Translates the `public_transport` scheme into the older one. */
function getTransportTags(tags: OsmTags): OsmTags {
  const scheme = tags.public_transport ?? '';
  const isStop = ['platform', 'stop_position'].includes(scheme) && !isUnderground(tags);
  if (!isStop && scheme !== 'station') return {};
  const tagsByMode = isStop ? STOP_TAGS : STATION_TAGS;
  return tagsByMode[findMode(tags, Object.keys(tagsByMode)) ?? ''] ?? {};
}

/** Adds the tags of scenarios.yaml that an element states in another tagging scheme. */
export function normalizeTags(tags: OsmTags): OsmTags {
  if (!(tags.healthcare ?? tags.public_transport ?? tags.railway ?? tags.aerialway)) return tags;

  const ownTags = Object.entries(tags).filter(
    ([key, value]) => !ANY_MODE_TAGS.includes(`${key}=${value}`),
  );
  const normalized: OsmTags = {
    amenity: AMENITIES_BY_HEALTHCARE[tags.healthcare ?? ''],
    ...getTransportTags(tags),
    ...Object.fromEntries(ownTags),
  };
  // Many metro stations have only the mode's own key, such as `subway=yes`.
  normalized.station ??=
    normalized.aerialway === 'station' ? 'aerialway' : findMode(tags, STATION_KINDS);
  return normalized;
}
