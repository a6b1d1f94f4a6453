import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { usePhraseCollection } from '../hooks/phraseQueries';
import { usePhraseActions } from '../hooks/usePhraseActions';
import { PhraseListView } from './PhraseListScreen.view';

export function PhraseListScreen({ navigation, route }: RootScreenProps<'PhraseList'>) {
  return (
    <PhraseListView
      collection={usePhraseCollection(route.params)}
      actions={usePhraseActions()}
      onListen={() => navigation.navigate('Listening', route.params)}
      onOpenSearch={() => navigation.navigate('Search', route.params)}
      onBack={() => closeScreen(navigation)}
    />
  );
}
