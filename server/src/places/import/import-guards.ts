import type { Replacement } from '../replace-places.js';
import type { PlaceSource } from './place-sources.js';

// Below this count, losing half of a source is an ordinary update.
const MIN_SUSPICIOUS_REMOVAL_COUNT = 10;

export function countRemovedPlaces({ previousCounts }: Replacement): number {
  return previousCounts.reduce((sum, { removedCount }) => sum + removedCount, 0);
}

/** Throws if `replacement` suggests that the file is incomplete, or covers another area. */
export function assertCompleteFile(source: string, replacement: Replacement): void {
  const { countsByCategory, previousCounts } = replacement;
  if (countsByCategory.length === 0) {
    throw new Error('no element has both a position and a tag from scenarios.yaml');
  }
  const previousCount = previousCounts.reduce((sum, { count }) => sum + count, 0);
  const removedCount = countRemovedPlaces(replacement);
  if (removedCount >= MIN_SUSPICIOUS_REMOVAL_COUNT && removedCount > previousCount / 2) {
    throw new Error(
      `it lacks ${removedCount} of the ${previousCount} places of source "${source}"; ` +
        'pass --source NAME if it covers another area, or --force to remove them',
    );
  }
  // A file holds nodes, then ways, then relations, so a truncated one lacks the last type.
  const lostType = previousCounts.find(
    ({ type, count, removedCount }) => type !== 'node' && removedCount === count,
  );
  if (lostType) {
    throw new Error(
      `it lacks every ${lostType.type} of source "${source}" (${lostType.count}), as a truncated ` +
        'file would; download it again, or pass --force to remove them',
    );
  }
}

/**
 * Throws if the new `source` has half of the places of another, which would then never update.
 * Among the sources of one command, `commandSources`, a large area may contain a small one.
 */
export function assertDistinctSource(
  source: string,
  storedSources: PlaceSource[],
  commandSources: string[],
): void {
  const ownCount = storedSources.find(({ name }) => name === source)?.placeCount ?? 0;
  const other = storedSources.find(
    ({ name, sharedCount, placeCount }) =>
      name !== source &&
      sharedCount >= placeCount / 2 &&
      (sharedCount >= ownCount / 2 || !commandSources.includes(name)),
  );
  if (other) {
    throw new Error(
      `it has ${other.sharedCount} of the ${other.placeCount} places of source "${other.name}"; ` +
        `pass --source "${other.name}" to replace that source, or --source "${source}" to keep both`,
    );
  }
}
