import type { PhraseSource, Scenario, Venue } from './models';

export function getScenarioSource({ languageCode, id }: Scenario): PhraseSource {
  return { languageCode, scenarioId: id };
}

export function getVenueSource({ languageCode, scenarioId, id }: Venue): PhraseSource {
  return { languageCode, scenarioId, venueId: id };
}
