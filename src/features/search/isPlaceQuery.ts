import { foldText } from './foldText';

/** More matches mean a generic word such as "station", for which phrases are the better answer. */
const MAX_NAMED_PLACE_COUNT = 3;

/** Whether `query` looks like the name of one of the matched places, rather than a phrase. */
export function isPlaceQuery(
  query: string,
  places: { name: string; localName?: string | null }[],
): boolean {
  const wordStart = ` ${foldText(query).trim()}`;
  const namedPlaces = places.filter(({ name, localName }) =>
    foldText(` ${name} ${localName ?? ''}`).includes(wordStart),
  );
  return namedPlaces.length > 0 && namedPlaces.length <= MAX_NAMED_PLACE_COUNT;
}
