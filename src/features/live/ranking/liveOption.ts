import type { PhraseSource, Scenario, Venue } from '../../../domain/models';
import { getScenarioSource, getVenueSource } from '../../../domain/phraseSource';
import { getVenueTitle } from '../../../domain/venueTitle';
import { getDistanceM, type Position } from '../../../utils/geometry';
import { getOutlineDistanceM } from '../../../utils/outline';

export const HERE_DISTANCE_M = 40;

/** The area that a place covers: its outline, else the circle of `radiusM`, else one point. */
interface Footprint extends Position {
  outline: Position[][] | null;
  radiusM?: number;
}

/** What Live can show: a listed venue, another place, or a scenario from the grid. */
export interface LiveOption {
  /** Identifies the place. Two cafés have the same phrases, but different ids. */
  id: string;
  scenario: Scenario;
  venue: Venue | null;
  /** The map's name for an unlisted place. */
  placeName: string | null;
  /** Null for a scenario from the grid. */
  footprint: Footprint | null;
  /** From the latest position. Null without a current position or a footprint. */
  distanceM: number | null;
}

export type LocatedOption = LiveOption & { footprint: Footprint; distanceM: number };

export function getFootprintDistanceM(position: Position, footprint: Footprint): number {
  return footprint.outline
    ? getOutlineDistanceM(position, footprint.outline)
    : Math.max(0, getDistanceM(position, footprint) - (footprint.radiusM ?? 0));
}

export function createScenarioOption(scenario: Scenario): LiveOption {
  return {
    id: scenario.id,
    scenario,
    venue: null,
    placeName: null,
    footprint: null,
    distanceM: null,
  };
}

/** A guessed circle is a venue's footprint only at an airport, whose terminals lie far apart. */
export function createVenueOption(
  position: Position,
  venue: Venue,
  scenarios: Scenario[],
  outline: Footprint['outline'] = null,
): LocatedOption | undefined {
  const scenario = scenarios.find(({ id }) => id === venue.scenario.id);
  if (!scenario) return undefined;
  const radiusM = venue.isLargeSite && scenario.key === 'airport' ? venue.matchRadiusM : 0;
  const footprint = { lat: venue.lat, lon: venue.lon, outline, radiusM };
  const distanceM = getFootprintDistanceM(position, footprint);
  return { id: venue.id, scenario, venue, placeName: null, footprint, distanceM };
}

export function isHere({ distanceM }: LiveOption): boolean {
  return distanceM !== null && distanceM <= HERE_DISTANCE_M;
}

/** Equal for options that show the same phrases. */
export function getOwnerId({ venue, scenario }: LiveOption): string {
  return venue?.id ?? scenario.id;
}

export function getOptionTitle({ venue, scenario }: LiveOption): string {
  return venue ? getVenueTitle(venue) : scenario.title;
}

export function getOptionSource({ venue, scenario }: LiveOption): PhraseSource {
  return venue ? getVenueSource(venue) : getScenarioSource(scenario);
}
