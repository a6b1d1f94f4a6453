import type { Pack } from '../domain/pack.schema.js';

const MAX_LISTED_COUNT = 40;

/** Pack schema 1 has no words. */
type PublishedPack = Pick<Pack, 'scenarios' | 'cities' | 'venues' | 'phrases'> &
  Partial<Pick<Pack, 'words'>>;

interface Item {
  type: string;
  id: string;
  /** The scenario, venue or city that contains the item, directly or not. */
  ownerIds: string[];
}

function listItems({ scenarios, cities, venues, phrases, words = [] }: PublishedPack): Item[] {
  const cityIdsByVenueId = new Map(venues.map(({ id, cityId }) => [id, [cityId]]));
  return [
    ...scenarios.map(({ id }) => ({ type: 'scenario', id, ownerIds: [] })),
    ...cities.map(({ id }) => ({ type: 'city', id, ownerIds: [] })),
    ...venues.map(({ id, cityId }) => ({ type: 'venue', id, ownerIds: [cityId] })),
    ...phrases.map(({ id, ownerId }) => ({
      type: 'phrase',
      id,
      ownerIds: [ownerId, ...(cityIdsByVenueId.get(ownerId) ?? [])],
    })),
    ...words.map(({ id }) => ({ type: 'word', id, ownerIds: [] })),
  ];
}

/** An owner's line stands for all that it contains. */
function describeItems(items: Item[]): string[] {
  const ids = new Set(items.map(({ id }) => id));
  return items
    .filter(({ ownerIds }) => !ownerIds.some(ownerId => ids.has(ownerId)))
    .map(({ type, id }) => {
      const phrases = items.filter(item => item.type === 'phrase' && item.ownerIds.includes(id));
      return `  ${type} ${id}${phrases.length > 0 ? ` and its phrases (${phrases.length})` : ''}`;
    });
}

/** Favourites and review history refer to these ids, so only `withdrawnIds` may disappear. */
export function assertNothingLost(
  published: PublishedPack,
  next: Pack,
  withdrawnIds: string[],
): void {
  const nextIds = new Set(listItems(next).map(({ id }) => id));
  const lostItems = listItems(published).filter(
    ({ id, ownerIds }) =>
      !nextIds.has(id) &&
      ![id, ...ownerIds].some(candidateId => withdrawnIds.includes(candidateId)),
  );
  if (lostItems.length === 0) return;

  const lines = describeItems(lostItems);
  const omittedCount = lines.length - MAX_LISTED_COUNT;
  throw new Error(
    [
      `Nothing was published, because pack "${next.code}" would lose:`,
      ...lines.slice(0, MAX_LISTED_COUNT),
      ...(omittedCount > 0 ? [`  and ${omittedCount} more`] : []),
      `Restore them, or list their ids in ${next.code}/withdrawn.yaml.`,
    ].join('\n'),
  );
}
