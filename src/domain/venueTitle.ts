import type { Venue } from './models';

/** The name that an English speaker knows. */
export function getVenueTitle({ englishName, name }: Venue): string {
  return englishName ?? name;
}
