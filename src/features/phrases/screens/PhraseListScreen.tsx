import { closeScreen } from '../../../navigation/closeScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { useSetting } from '../../../store/useSettings';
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
