import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { type RefreshControlProps, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { LoadPlaceholder, type LoadState } from '../../../components/ui/Loadable';
import { Notice } from '../../../components/ui/Notice';
import { ScreenList } from '../../../components/ui/ScreenList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import type { DietaryRestriction } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import {
  createPhraseListItems,
  type PhraseCollection,
  type PhraseListItem,
  selectSection,
} from '../phraseCollection';
import { type PhraseActions, PhraseRow } from './PhraseRow';
import { SectionSheet } from './SectionSheet';

export interface PhraseListProps {
  collection: LoadState<PhraseCollection | null>;
  restrictions: DietaryRestriction[];
  actions: PhraseActions;
}

interface PhraseListLayoutProps {
  header: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  onScroll?: ScrollViewProps['onScroll'];
}

export function PhraseList({
  collection,
  restrictions,
  actions,
  header,
  refreshControl,
  onScroll,
}: PhraseListProps & PhraseListLayoutProps) {
  const { data, isError, refetch } = collection;
  const items = useMemo(
    () => (data ? createPhraseListItems(data, restrictions) : []),
    [data, restrictions],
  );

  const listRef = useRef<FlashListRef<PhraseListItem>>(null);
  const [isSectionSheetOpen, setIsSectionSheetOpen] = useState(false);

  const [sectionTitle, setSectionTitle] = useState<string | null>(null);
  const shownItems = useMemo(() => selectSection(items, sectionTitle), [items, sectionTitle]);

  function showSection(title: string | null) {
    setSectionTitle(title);
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }

  const renderItem = useCallback<ListRenderItem<PhraseListItem>>(
    ({ item, index }) => {
      if (item.type === 'section') {
        return (
          <SectionHeader title={item.title} count={item.count}>
            <IconButton
              icon={List}
              label="Choose a section"
              size={20}
              color="textSecondary"
              onPress={() => setIsSectionSheetOpen(true)}
            />
          </SectionHeader>
        );
      }
      if (item.type === 'note') {
        return (
          <View style={index > 0 && styles.laterNote}>
            <Notice tone="primary" icon={Lightbulb} title={item.title} message={item.text} />
          </View>
        );
      }
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <PhraseRow phrase={item.phrase} actions={actions} />
        </CardSegment>
      );
    },
    [actions],
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={shownItems}
        renderItem={renderItem}
        refreshControl={refreshControl}
        onScroll={onScroll}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          shownItems === items ? null : (
            <Button title="Show all phrases" variant="plain" onPress={() => showSection(null)} />
          )
        }
        ListEmptyComponent={<LoadPlaceholder isError={isError} refetch={refetch} />}
      />
      {isSectionSheetOpen && (
        <SectionSheet
          items={items}
          selectedTitle={sectionTitle}
          onSelect={showSection}
          onClose={() => setIsSectionSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.m },
  laterNote: { paddingTop: spacing.xl },
});
