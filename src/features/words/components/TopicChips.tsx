import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { spacing } from '../../../theme/tokens';
import { TOPIC_TITLES } from '../topics';

interface TopicChipsProps {
  topics: string[];
  selectedTopic: string;
  onSelect: (topic: string) => void;
}

export function TopicChips({ topics, selectedTopic, onSelect }: TopicChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {topics.map(topic => (
        <Chip
          key={topic}
          title={TOPIC_TITLES[topic] ?? topic}
          isChecked={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.s, paddingHorizontal: spacing.l, paddingTop: spacing.m },
});
