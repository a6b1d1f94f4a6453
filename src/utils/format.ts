export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatSize(sizeBytes: number): string {
  return `${Math.max(0.1, sizeBytes / 1_000_000).toFixed(1)}\u00a0MB`;
}

/** Rounds to 5 m, since a phone's position is no more precise than that. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.max(5, Math.round(distanceM / 5) * 5);
  return roundedM < 1000 ? `${roundedM} m` : `${(roundedM / 1000).toFixed(1)} km`;
}

export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
