import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useFavourite, useFavouriteActions } from '../hooks/useFavourites';
import { useLineDetail } from '../hooks/useLineDetail';
import { PhraseDetailView } from './PhraseDetailScreen.view';

/** Serves a phrase, and on the route `Answer` one of the traveller's answers under it. */
export function PhraseDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PhraseDetail' | 'Answer'>) {
  const { phraseId } = route.params;
  const detail = useLineDetail(route.params);
  const { phrase, line, slotValues = {} } = detail.data ?? {};
  const favourite = useFavourite(phrase, slotValues);
  const { starPhrase, unstarPhrase } = useFavouriteActions();

  const chosenEnglish = Object.keys(slotValues).length > 0 && line?.english;
  useEffect(() => {
    if (chosenEnglish) AccessibilityInfo.announceForAccessibility(chosenEnglish);
  }, [chosenEnglish]);

  return (
    <PhraseDetailView
      detail={detail}
      isFavourite={favourite !== undefined}
      onToggleFavourite={item =>
        favourite ? unstarPhrase(favourite) : starPhrase(item, slotValues)
      }
      onChangeValues={values => navigation.setParams({ slotValues: values })}
      onOpenAnswer={answerPath => navigation.navigate('Answer', { phraseId, answerPath })}
      onShow={() => navigation.navigate('Show', route.params)}
      onBack={() => closeScreen(navigation)}
    />
  );
}
