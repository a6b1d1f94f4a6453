import type { RootScreenProps } from '../../../navigation/types';
import { useInstalledPack } from '../../packs/hooks/usePacks';
import { usePhraseDetail } from '../../phrases/hooks/phraseQueries';
import { ShowView } from './ShowScreen.view';

export function ShowScreen({ navigation, route }: RootScreenProps<'Show'>) {
  const { phraseId, isFeminine = false } = route.params;
  const detail = usePhraseDetail(phraseId);
  const pack = useInstalledPack(detail.data?.phrase.languageCode);
  return (
    <ShowView
      detail={detail}
      answerPrompt={pack?.answerPrompt ?? ''}
      isFeminine={isFeminine}
      onClose={() => navigation.goBack()}
    />
  );
}
