import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useSetting } from '../../../runtime/useSettings';
import { usePhraseCollection } from '../hooks/phraseQueries';
import { usePhraseActions } from '../hooks/usePhraseActions';
import { PhraseListView } from './PhraseListScreen.view';

export function PhraseListScreen({ navigation, route }: RootScreenProps<'PhraseList'>) {
  return (
    <PhraseListView
      collection={usePhraseCollection(route.params)}
      restrictions={useSetting('dietaryRestrictions')}
      actions={usePhraseActions()}
      onListen={() => navigation.navigate('Listening', route.params)}
      onBack={() => closeScreen(navigation)}
    />
  );
}
