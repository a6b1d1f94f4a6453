import { dedupeBy, sortBy } from '../../../utils/collections';
import { getDistanceM } from '../../../utils/geometry';
import { type Candidate, listCandidates, type RankingInput } from './listCandidates';
import { getOwnerId, HERE_DISTANCE_M, type LocatedOption } from './liveOption';

export const MAX_CHIP_COUNT = 5;
const MIN_MARGIN_M = 8;
/** A minor place competes as if it were this share of the margin farther away. */
const MINOR_PENALTY_SHARE = 0.5;

function getMarginM(accuracyM: number): number {
  return Math.max(MIN_MARGIN_M, Math.min(HERE_DISTANCE_M, accuracyM));
}

/** Of two sites that contain the traveller, the inner one has the lower value. */
function getSizeM({ option: { footprint, distanceM } }: Candidate): number {
  const distances = footprint.outline?.[0]?.map(vertex => getDistanceM(footprint, vertex));
  return distances ? Math.max(...distances) : (footprint.radiusM ?? 0) + distanceM;
}

function selectCard(nearestFirst: Candidate[], marginM: number): Candidate | undefined {
  const isAtPlace = nearestFirst.some(
    ({ isSite, isMinor, rankingDistanceM }) => !isSite && !isMinor && rankingDistanceM <= marginM,
  );
  const contenders = isAtPlace ? nearestFirst.filter(({ isSite }) => !isSite) : nearestFirst;
  const limitM = (contenders[0]?.rankingDistanceM ?? 0) + marginM;
  const withinMargin = contenders.filter(({ rankingDistanceM }) => rankingDistanceM <= limitM);
  return sortBy(withinMargin, ({ rank }) => rank)[0];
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
  const candidates = listCandidates(input).map(candidate => ({
    ...candidate,
    rankingDistanceM:
      candidate.rankingDistanceM + (candidate.isMinor ? MINOR_PENALTY_SHARE * marginM : 0),
  }));
  const nearestFirst = sortBy(sortBy(candidates, getSizeM), item => item.rankingDistanceM);
  const card = selectCard(nearestFirst, marginM);
  if (!card) return [];

  const options = [card, ...nearestFirst].map(({ option }) => option);
  return [card.option, ...selectChips(dedupeBy(options, getOwnerId).slice(1))];
}
