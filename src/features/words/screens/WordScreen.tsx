import { listSlotLists } from '../../../database/phraseRepository';
import { listPhrasesForWords } from '../../../database/searchableLineRepository';
import { findWord } from '../../../database/wordRepository';
import { holdsInCountry } from '../../../domain/countries';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { contentKeys } from '../../../runtime/queryKeys';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { useContentCountryCode } from '../../../runtime/useCountryCode';
import { useSetting } from '../../../runtime/useSettings';
import { usePhraseActions } from '../../phrases/hooks/usePhraseActions';
import { INGREDIENTS_INTENT, listWordPhrases } from '../wordPhrases';
import { WordView } from './WordScreen.view';

export function WordScreen({ navigation, route }: RootScreenProps<'Word'>) {
  const { languageCode, wordId } = route.params;
  const countryCode = useContentCountryCode(languageCode);
  const { data, isError, refetch } = useContentQuery(contentKeys.word(wordId), async database => {
    const [word, phrases, lists] = await Promise.all([
      findWord(database, languageCode, wordId),
      listPhrasesForWords(database, languageCode, INGREDIENTS_INTENT),
      listSlotLists(database, languageCode),
    ]);
    return word && { word, phrases: listWordPhrases(word, phrases, lists) };
  });
  const detail = data && {
    word: data.word,
    phrases: data.phrases.filter(({ phrase }) => holdsInCountry(phrase, countryCode)),
  };
  return (
    <WordView
      detail={{ data: detail, isError, refetch }}
      people={useSetting('people')}
      actions={usePhraseActions()}
      onBack={() => closeScreen(navigation)}
    />
  );
}
