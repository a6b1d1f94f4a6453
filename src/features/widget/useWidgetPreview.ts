import { useSetting } from '../../runtime/useSettings';
import { useClockValue } from '../../utils/useClockValue';
import { useFavourites } from '../phrases/hooks/useFavourites';
import { explainFavouritesSource } from './favouritePrivacy';
import { getWidgetPhrase } from './rotationSet';
import { useRotationSet, useWidgetLanguage } from './useRotationSet';

/** The phrase that the widget shows now, and why any favourites are missing from it. */
export function useWidgetPreview() {
  const rotationSet = useRotationSet();
  const code = useWidgetLanguage();
  const source = useSetting('widgetSource');
  const people = useSetting('people');
  const favourites = useFavourites().data?.filter(({ phrase }) => phrase.languageCode === code);
  return {
    phrase: useClockValue(timeMs => rotationSet && getWidgetPhrase(rotationSet, timeMs)),
    explanation:
      source === 'favourites' && code && favourites
        ? explainFavouritesSource(favourites, code, people)
        : undefined,
  };
}
