import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { ScreenList } from '../../../components/ui/ScreenList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import type { Person } from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { WordCard } from '../../words/components/WordCard';
import { NO_WARNING_CAUTION } from '../../words/topics';
import { listResultItems, type ResultItem } from '../listResultItems';
import type { ResultSection } from '../searchPack';
import { type ResultActions, ResultRowView } from './ResultRowView';

interface ResultListProps {
  query: string;
  sections: ResultSection[];
  people: Person[];
  actions: ResultActions;
  header: ReactElement | null;
}

export function ResultList({ query, sections, people, actions, header }: ResultListProps) {
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const [expansion, setExpansion] = useState({ query, titles: [] as string[] });
  const expandedTitles = expansion.query === query ? expansion.titles : [];
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item, index }: { item: ResultItem; index: number }) {
    switch (item.type) {
      case 'title':
        return <SectionHeader title={item.title} isFirst={index === 0 && !header} />;
      case 'card':
        return (
          <View style={styles.card}>
            <WordCard word={item.word} people={people} onOpenCard={actions.onOpenCard} />
          </View>
        );
      case 'row':
        return (
          <CardSegment {...item.position}>
            <ResultRowView row={item.row} people={people} actions={actions} />
          </CardSegment>
        );
      case 'caution':
        return (
          <Text variant="caption" color="textSecondary" style={styles.caution}>
            {NO_WARNING_CAUTION}
          </Text>
        );
      case 'more':
        return (
          <Button
            title={`Show ${item.hiddenCount} more`}
            variant="plain"
            onPress={() => setExpansion({ query, titles: [...expandedTitles, item.title] })}
          />
        );
    }
  }

  return (
    <ScreenList
      ref={listRef}
      data={listResultItems(sections, expandedTitles)}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.m },
  caution: { paddingTop: spacing.s, paddingHorizontal: spacing.xs },
});
