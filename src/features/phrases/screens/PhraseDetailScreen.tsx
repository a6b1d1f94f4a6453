import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useInstalledPack } from '../../packs/hooks/usePacks';
import { usePhraseDetail } from '../hooks/phraseQueries';
import { useFavouriteActions, useIsFavourite } from '../hooks/useFavourites';
import { PhraseDetailView } from './PhraseDetailScreen.view';

export function PhraseDetailScreen({ navigation, route }: RootScreenProps<'PhraseDetail'>) {
  const { phraseId } = route.params;
  const detail = usePhraseDetail(phraseId);
  const isFavourite = useIsFavourite(phraseId);
  const { starPhrase, unstarPhrase } = useFavouriteActions();
  return (
    <PhraseDetailView
      detail={detail}
      pack={useInstalledPack(detail.data?.phrase.languageCode)}
      isFavourite={isFavourite}
      onToggleFavourite={isFavourite ? unstarPhrase : starPhrase}
      onShow={isFeminine => navigation.navigate('Show', { phraseId, isFeminine })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
