import BookA from 'lucide-react-native/icons/book-a';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, getSegmentPosition } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { ScreenList } from '../../../components/ui/ScreenList';
import { Text } from '../../../components/ui/Text';
import type { Word } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { groupBy } from '../../../utils/collections';
import { SectionBar } from '../../phrases/components/SectionBar';
import { isFood } from '../clashes';
import { formatKey } from '../formatKey';
import { TopicChips } from '../components/TopicChips';
import { WordRow } from '../components/WordRow';
import { NO_WARNING_CAUTION, WORD_TOPICS } from '../topics';

interface WordsViewProps {
  words: LoadState<Word[]>;
  initialTopic?: string;
  people: Person[];
  onOpenWord: (word: Word) => void;
  onOpenSearch: () => void;
  onBack: () => void;
}

function WordBrowser({
  allWords,
  initialTopic,
  people,
  onOpenWord,
}: WordsViewProps & { allWords: Word[] }) {
  const [selectedTopic, setSelectedTopic] = useState(initialTopic);
  const [selectedCategory, setSelectedCategory] = useState('');
  const wordsByTopic = groupBy(allWords, word => word.topic);
  const topics = WORD_TOPICS.filter(other => wordsByTopic.has(other));
  const topic = topics.find(other => other === selectedTopic) ?? topics[0] ?? '';
  const wordsByCategory = groupBy(wordsByTopic.get(topic) ?? [], word => formatKey(word.category));
  const categories = [...wordsByCategory.keys()];
  const category = categories.find(other => other === selectedCategory) ?? categories[0] ?? '';
  const words = wordsByCategory.get(category) ?? [];
  return (
    <>
      <TopicChips topics={topics} selectedTopic={topic} onSelect={setSelectedTopic} />
      {categories.length > 1 && (
        <SectionBar
          key={topic}
          titles={categories}
          selectedTitle={category}
          onSelect={setSelectedCategory}
        />
      )}
      <ScreenList
        key={`${topic} ${category}`}
        data={words.map(word => ({ key: word.id, type: 'word', word }))}
        ListHeaderComponent={
          words.some(isFood) ? (
            <View style={styles.caution}>
              <Text variant="small" color="textSecondary">
                {NO_WARNING_CAUTION}
              </Text>
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardSegment {...getSegmentPosition(index, words.length)}>
            <WordRow word={item.word} people={people} onOpen={onOpenWord} />
          </CardSegment>
        )}
      />
    </>
  );
}

export function WordsView(props: WordsViewProps) {
  const header = (
    <BackHeader title="Words" onBack={props.onBack}>
      <IconButton icon={Search} label="Search" onPress={props.onOpenSearch} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <Loadable state={props.words}>
        {allWords =>
          allWords.length > 0 ? (
            <WordBrowser {...props} allWords={allWords} />
          ) : (
            <ScreenScroll>
              <EmptyState
                icon={BookA}
                title="No words yet"
                message="Update this language in Settings to get its menus, signs and numbers."
              />
            </ScreenScroll>
          )
        }
      </Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({ caution: { paddingBottom: spacing.m } });
