import { useEffect, useMemo } from 'react';
import { listScenarios } from '../../database/catalogRepository';
import { listPhrases } from '../../database/phraseRepository';
import { resolveLanguage } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { contentKeys } from '../../runtime/queryKeys';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useRuntime } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSettings';
import type { Database } from '../../services/Database';
import type { RotationSet } from '../../services/WidgetStore';
import { useInstalledCodes, useInstalledPacks } from '../packs/hooks/usePacks';
import { useFavourites } from '../phrases/hooks/useFavourites';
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
  const { data: candidates } = useContentQuery(contentKeys.widgetCandidates(code), database =>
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
