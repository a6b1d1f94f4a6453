const TYPES_BY_INITIAL: Partial<Record<string, string>> = { n: 'node', w: 'way', r: 'relation' };

/** Accepts `way/1`, `w1`, and osmium's area ids: twice a way's id, or twice a relation's plus 1. */
function parseOsmId(text: string): string | undefined {
  if (/^(node|way|relation)\/\d+$/.test(text)) return text;
  const [, initial = '', digits] = /^([nwra])(\d+)$/.exec(text) ?? [];
  const id = Number(digits);
  if (initial === 'a') return `${id % 2 === 0 ? 'way' : 'relation'}/${Math.floor(id / 2)}`;
  const type = TYPES_BY_INITIAL[initial];
  return type && `${type}/${id}`;
}

/** Reads a GeoJSON feature's id as Overpass turbo, `osmium export` or QuickOSM writes it. */
export function findOsmId(
  featureId: unknown,
  properties: Record<string, unknown>,
): string | undefined {
  const candidates = [
    properties['@id'],
    [properties['@type'], properties['@id']].join('/'),
    properties.full_id,
    [properties.osm_type, properties.osm_id].join('/'),
    featureId,
    properties.id,
  ];
  return candidates.map(candidate => parseOsmId(String(candidate))).find(Boolean);
}
