export type OsmTags = Partial<Record<string, string>>;

export const STATION_CATEGORIES = ['station', 'subway', 'light_rail'];

/** Returns the value of a `key=value` tag, which is the category of a place that has it. */
export function getTagValue(tag: string): string {
  return tag.slice(tag.indexOf('=') + 1);
}
