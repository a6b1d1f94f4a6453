import { findVenue } from '../../../database/catalogRepository';
import { listPhrases } from '../../../database/phraseRepository';
import type { PhraseSource } from '../../../domain/models';
import { contentKeys } from '../../../runtime/queryKeys';
import type { Runtime } from '../../../runtime/Runtime';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { createPacksQuery } from '../../../runtime/useInstalledPacks';
import { useRuntime } from '../../../runtime/useRuntime';
import { createScenariosQuery } from '../../scenarios/catalogQueries';
import type { PhraseCollection } from '../phraseCollection';

/** Resolves with null when the source's pack is no longer installed. */
export async function loadPhraseCollection(
  { database, queryClient }: Pick<Runtime, 'database' | 'queryClient'>,
  { languageCode, scenarioId, venueId }: PhraseSource,
): Promise<PhraseCollection | null> {
  const packs = await queryClient.fetchQuery(createPacksQuery(database));
  const scenarios = await queryClient.fetchQuery(createScenariosQuery(database, languageCode));
  const scenario = scenarios.find(({ id }) => id === scenarioId);
  if (!scenario) return null;

  const lacksCards = packs.some(pack => pack.code === languageCode && !pack.showLabels);
  const dietaryId =
    lacksCards && scenario.servesFood
      ? scenarios.find(({ group, servesFood }) => group === 'essentials' && servesFood)?.id
      : undefined;
  const ownerIds = [scenarioId, venueId, dietaryId].filter(id => id !== undefined);
  const [phrases, venue] = await Promise.all([
    listPhrases(database, languageCode, ownerIds),
    venueId ? findVenue(database, venueId) : null,
  ]);
  const getOwnedPhrases = (ownerId?: string) =>
    phrases.filter(phrase => phrase.ownerId === ownerId);
  return {
    scenario,
    venue,
    venuePhrases: getOwnedPhrases(venueId),
    scenarioPhrases: getOwnedPhrases(scenarioId),
    dietaryPhrases: getOwnedPhrases(dietaryId),
  };
}

export function usePhraseCollection(source: PhraseSource | null) {
  const runtime = useRuntime();
  return useContentQuery(
    contentKeys.collection(source),
    () => source && loadPhraseCollection(runtime, source),
  );
}
