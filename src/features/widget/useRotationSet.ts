import { useEffect, useMemo } from 'react';
import { listFlaggedPhrases } from '../../database/phraseRepository';
import { resolveLanguage } from '../../domain/languages';
import type { LanguageCode } from '../../domain/models';
import { contentKeys } from '../../runtime/queryKeys';
import { useContentQuery } from '../../runtime/useContentQuery';
import { useLineContext } from '../../runtime/useLineContext';
import { useRuntime } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSettings';
import type { RotationSet } from '../../services/WidgetStore';
import { useInstalledPacks } from '../../runtime/useInstalledPacks';
import { useInstalledCodes } from '../packs/hooks/usePacks';
import { useFavourites } from '../phrases/hooks/useFavourites';
import { canShowOnWidget } from './favouritePrivacy';
import { createRotationSet, EMPTY_ROTATION_SET } from './rotationSet';

export function useWidgetLanguage(): LanguageCode | null {
  return resolveLanguage(useSetting('widgetLanguage'), useInstalledCodes());
}

/** Undefined until everything that the set depends on has loaded. */
export function useRotationSet(): RotationSet | undefined {
  const code = useWidgetLanguage();
  const source = useSetting('widgetSource');
  const arePacksLoaded = useInstalledPacks().isSuccess;
  const { data: favourites } = useFavourites();
  const context = useLineContext(code).data;
  const people = useSetting('people');
  const { data: candidates } = useContentQuery(contentKeys.widgetCandidates(code), database =>
    code ? listFlaggedPhrases(database, code, 'isWidgetEligible') : [],
  );

  return useMemo(() => {
    if (arePacksLoaded && !code) return EMPTY_ROTATION_SET;
    if (!favourites || !candidates || !context) return undefined;
    const widgetFavourites = favourites.filter(
      favourite =>
        source === 'favourites' &&
        favourite.phrase.languageCode === code &&
        canShowOnWidget(favourite, people),
    );
    return createRotationSet(widgetFavourites, candidates, context);
  }, [arePacksLoaded, favourites, candidates, context, source, code, people]);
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
