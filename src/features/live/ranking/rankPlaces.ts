import { dedupeBy, sortBy } from '../../../utils/collections';
import { getDistanceM, type Position } from '../../../utils/geometry';
import { type Candidate, listCandidates, type RankingInput } from './listCandidates';
import { getOwnerId, HERE_DISTANCE_M, type LocatedOption } from './liveOption';

export const MAX_CHIP_COUNT = 5;
const MIN_MARGIN_M = 8;
/** A minor place competes for the card as if it were this much farther away. */
const MINOR_PENALTY_M = 3;
/** A site yields to a place within this many margins: one alone misses a third of all positions. */
const SITE_YIELD_FACTOR = 1.5;
/** Near its own position, a venue's site yields only to a place this many times nearer. */
const VENUE_CENTRE_FACTOR = 4;

function getMarginM(accuracyM: number): number {
  return Math.max(MIN_MARGIN_M, Math.min(HERE_DISTANCE_M, accuracyM));
}

/** Of two sites that contain the traveller, the inner one has the lower value. */
function getSizeM({ option: { footprint, distanceM } }: Candidate): number {
  const distances = footprint.outline?.[0]?.map(vertex => getDistanceM(footprint, vertex));
  return distances ? Math.max(...distances) : (footprint.radiusM ?? 0) + distanceM;
}

function getCardDistanceM({ rankingDistanceM, isMinor }: Candidate): number {
  return rankingDistanceM + (isMinor ? MINOR_PENALTY_M : 0);
}

function removeYieldingSites(nearestFirst: Candidate[], position: Position, marginM: number) {
  const placeDistanceM = nearestFirst.find(({ isSite }) => !isSite)?.rankingDistanceM ?? Infinity;
  if (placeDistanceM > SITE_YIELD_FACTOR * marginM) return nearestFirst;
  return nearestFirst.filter(
    ({ isSite, option: { venue } }) =>
      !isSite ||
      (venue &&
        getDistanceM(position, venue) <
          Math.min(HERE_DISTANCE_M, VENUE_CENTRE_FACTOR * placeDistanceM)),
  );
}

/** Among the candidates within the margin of the nearest, the best rank wins, then the nearer. */
function selectCard(candidates: Candidate[], marginM: number): Candidate | undefined {
  const limitM = Math.min(...candidates.map(getCardDistanceM)) + marginM;
  const contenders = candidates.filter(candidate => getCardDistanceM(candidate) <= limitM);
  return sortBy(sortBy(contenders, getCardDistanceM), ({ rank }) => rank)[0];
}

/** Takes the nearest options, after making room for the nearest venue. */
function selectChips(otherOptions: LocatedOption[]): LocatedOption[] {
  const chips = otherOptions.slice(0, MAX_CHIP_COUNT);
  const nearestVenue = otherOptions.find(option => option.venue);
  if (!nearestVenue || chips.includes(nearestVenue)) return chips;
  return [...chips.slice(0, -1), nearestVenue];
}

/** Returns the card's option followed by the chips, or an empty list when nothing matches. */
export function rankPlaces(input: RankingInput, accuracyM: number): LocatedOption[] {
  const marginM = getMarginM(accuracyM);
  const smallestFirst = sortBy(listCandidates(input), getSizeM);
  const nearestFirst = sortBy(smallestFirst, ({ rankingDistanceM }) => rankingDistanceM);
  const card = selectCard(removeYieldingSites(nearestFirst, input.position, marginM), marginM);
  if (!card) return [];

  const options = sortBy(
    nearestFirst.map(({ option }) => option),
    option => option.distanceM,
  );
  return [card.option, ...selectChips(dedupeBy([card.option, ...options], getOwnerId).slice(1))];
}
