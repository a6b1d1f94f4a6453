import type { PhraseSource, Scenario, Venue } from './models';

export function getScenarioSource({ languageCode, id }: Scenario): PhraseSource {
  return { languageCode, scenarioId: id };
}

export function getVenueSource({ languageCode, scenario, id }: Venue): PhraseSource {
  return { languageCode, scenarioId: scenario.id, venueId: id };
}
