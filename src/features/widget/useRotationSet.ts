import { useEffect, useMemo } from 'react';
import type { LanguageCode } from '../../database/models';
import { listPhrases } from '../../database/phraseRepository';
import { listScenarios } from '../../database/placeRepository';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useRuntime } from '../../runtime/useRuntime';
import type { Database } from '../../services/Database';
import type { RotationSet } from '../../services/WidgetStore';
import { useSetting } from '../../store/useSettings';
import { useFavourites } from '../favourites/useFavourites';
import { useInstalledCodes, useInstalledPacks } from '../packs/hooks/usePacks';
import { resolveLanguage } from '../packs/languages';
import { createRotationSet, selectWidgetScenarios } from './rotationSet';

async function listWidgetCandidates(database: Database, code: LanguageCode) {
  const scenarios = selectWidgetScenarios(await listScenarios(database, code));
  return listPhrases(
    database,
    code,
    scenarios.map(scenario => scenario.id),
  );
}

export function useWidgetLanguage(): LanguageCode | null {
  return resolveLanguage(useSetting('widgetLanguage'), useInstalledCodes());
}

/** Undefined until everything that the set depends on has loaded. */
export function useRotationSet(): RotationSet | undefined {
  const code = useWidgetLanguage();
  const source = useSetting('widgetSource');
  const arePacksLoaded = useInstalledPacks().isSuccess;
  const { data: favourites } = useFavourites();
  const { data: candidates } = useContentQuery(['widget', code], database =>
    code ? listWidgetCandidates(database, code) : [],
  );

  return useMemo(() => {
    if (!arePacksLoaded || !favourites || !candidates) return undefined;
    const favouritePhrases = favourites
      .map(({ phrase }) => phrase)
      .filter(phrase => source === 'favourites' && phrase.languageCode === code);
    return createRotationSet(favouritePhrases, candidates);
  }, [arePacksLoaded, favourites, candidates, source, code]);
}

export function useWidgetSync(): void {
  const { widgetStore } = useRuntime();
  const rotationSet = useRotationSet();
  useEffect(() => {
    if (!rotationSet) return;
    widgetStore
      .writeRotationSet(rotationSet)
      .catch((error: unknown) => console.warn('Writing the rotation set failed', error));
  }, [widgetStore, rotationSet]);
}
