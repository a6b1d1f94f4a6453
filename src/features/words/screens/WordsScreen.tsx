import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useSetting } from '../../../runtime/useSettings';
import { useWords } from '../useWords';
import { WordsView } from './WordsScreen.view';

export function WordsScreen({ navigation, route }: RootScreenProps<'Words'>) {
  const { languageCode, topic } = route.params;
  return (
    <WordsView
      words={useWords(languageCode)}
      initialTopic={topic}
      people={useSetting('people')}
      onOpenWord={word => navigation.navigate('Word', { languageCode, wordId: word.id })}
      onOpenSearch={() => navigation.navigate('Search', { languageCode })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
