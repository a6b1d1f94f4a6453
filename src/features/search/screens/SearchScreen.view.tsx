import SearchX from 'lucide-react-native/icons/search-x';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackButton, HeaderBar } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { LANGUAGES } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { useIsVoiceMissing } from '../../speech/useSpeech';
import { ResultList } from '../components/ResultList';
import type { ResultActions } from '../components/ResultRowView';
import { SearchField } from '../components/SearchField';
import { SearchTips } from '../components/SearchTips';
import type { ResultSection } from '../searchPack';

interface SearchViewProps {
  languageCode: LanguageCode;
  query: string;
  /** The data is null for a blank query. */
  results: LoadState<ResultSection[] | null>;
  people: Person[];
  actions: ResultActions;
  onChangeQuery: (query: string) => void;
  onBack: () => void;
}

export function SearchView(props: SearchViewProps) {
  const { languageCode, query, results, people, actions, onChangeQuery, onBack } = props;
  const languageName = LANGUAGES[languageCode].name;
  const isVoiceMissing = useIsVoiceMissing(languageCode);

  function renderResults(sections: ResultSection[] | null) {
    if (!sections) return <SearchTips languageName={languageName} />;
    if (sections.length === 0) {
      return (
        <ScreenScroll keyboardShouldPersistTaps="handled">
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Nothing found"
            message="Try one word, or just the part that you’re sure of."
            action={{ title: 'Start again', onPress: () => onChangeQuery('') }}
          />
        </ScreenScroll>
      );
    }
    return (
      <ResultList
        query={query}
        sections={sections}
        people={people}
        actions={actions}
        header={isVoiceMissing ? <MissingVoiceNotice code={languageCode} /> : null}
      />
    );
  }

  const header = (
    <HeaderBar>
      <BackButton onPress={onBack} />
      <SearchField label={`Search ${languageName}`} value={query} onChange={onChangeQuery} />
    </HeaderBar>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header}>
        <Loadable state={results}>{renderResults}</Loadable>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
