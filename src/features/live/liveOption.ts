import type { PhraseSource, Scenario, Venue } from '../../domain/models';
import { getScenarioSource, getVenueSource } from '../../domain/phraseSource';

export const HERE_DISTANCE_M = 40;

/** A context that Live can show: a listed venue, or a scenario. */
export interface LiveOption {
  /** The venue's id, or else the scenario's. */
  id: string;
  scenario: Scenario;
  venue: Venue | null;
  /** The map's name for an unlisted place. */
  placeName: string | null;
  /** Null for a scenario that the user picked from the grid. */
  distanceM: number | null;
}

export type LocatedOption = LiveOption & { distanceM: number };

export function getOptionTitle({ venue, scenario }: LiveOption): string {
  return venue?.name ?? scenario.title;
}

export function getOptionSource({ venue, scenario }: LiveOption): PhraseSource {
  return venue ? getVenueSource(venue) : getScenarioSource(scenario);
}
