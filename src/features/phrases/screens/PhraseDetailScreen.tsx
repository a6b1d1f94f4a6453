import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { usePhraseDetail } from '../hooks/phraseQueries';
import { useFavouriteActions, useFavourite } from '../hooks/useFavourites';
import { PhraseDetailView } from './PhraseDetailScreen.view';

export function PhraseDetailScreen({ navigation, route }: RootScreenProps<'PhraseDetail'>) {
  const { phraseId } = route.params;
  const detail = usePhraseDetail(phraseId);
  const favourite = useFavourite(detail.data?.phrase, {});
  const { starPhrase, unstarPhrase } = useFavouriteActions();
  return (
    <PhraseDetailView
      detail={detail}
      pack={useInstalledPack(detail.data?.phrase.languageCode)}
      isFavourite={favourite !== undefined}
      onToggleFavourite={phrase => (favourite ? unstarPhrase(favourite) : starPhrase(phrase, {}))}
      onShow={isFeminine => navigation.navigate('Show', { phraseId, isFeminine })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
