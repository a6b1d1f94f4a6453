import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { LoadPlaceholder, type LoadState } from '../../../components/ui/Loadable';
import { useContentPadding } from '../../../components/ui/Screen';
import { getFavouriteKey } from '../../../domain/favourites';
import { spacing } from '../../../theme/tokens';
import { CardRow } from '../../cards/components/CardRow';
import { usePhraseSections } from '../hooks/usePhraseSections';
import { type PhraseCollection, type PhraseSection, START_TITLE } from '../phraseCollection';
import { FoldedNote } from './FoldedNote';
import { MenuWordsRow } from './MenuWordsRow';
import { type PhraseActions, PhraseRow } from './PhraseRow';
import { SectionBar } from './SectionBar';

const SCROLL_THROTTLE_MS = 100;
const SECTION_BAR_INDEX = 1;

const STAR_MARK = (
  <View role="img" aria-label="Starred">
    <Icon icon={Star} size={14} color="starStroke" fill="starFill" />
  </View>
);
const VENUE_MARK = <Badge text="Here" tone="violet" />;

export interface PhraseListProps {
  collection: LoadState<PhraseCollection | null>;
  actions: PhraseActions;
}

interface PhraseListLayoutProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  header: ReactElement;
}

/** Shows one section at a time. No section is longer than two screens, so none is virtualised. */
export function PhraseList({
  collection: { data, isError, refetch },
  actions,
  header,
  ...scrollProps
}: PhraseListProps & PhraseListLayoutProps) {
  const contentPadding = useContentPadding();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const headerHeight = useRef(0);
  const [selectedTitle, setSelectedTitle] = useState(START_TITLE);
  const { sections, notes, cards, starredKeys } = usePhraseSections(data);
  const index = Math.max(
    0,
    sections.findIndex(({ title }) => title === selectedTitle),
  );
  const [section, nextSection] = sections.slice(index);
  const isStart = section?.title === START_TITLE;

  function selectSection(title: string) {
    setSelectedTitle(title);
    scrollRef.current?.scrollTo({ y: headerHeight.current, animated: !isMotionReduced });
  }

  function renderRow(row: PhraseSection['rows'][number]) {
    const key = getFavouriteKey(row);
    const isFromVenue = isStart && row.phrase.ownerId === data?.venue?.id;
    const mark = starredKeys.has(key) ? STAR_MARK : isFromVenue && VENUE_MARK;
    return (
      <PhraseRow
        key={key}
        phrase={row.phrase}
        slotValues={row.slotValues}
        mark={mark}
        actions={actions}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={[SECTION_BAR_INDEX]}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      {...scrollProps}
    >
      <View
        style={styles.header}
        onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
      >
        {header}
        {notes.length > 0 && <FoldedNote notes={notes} />}
      </View>
      <SectionBar
        titles={sections.map(({ title }) => title)}
        selectedTitle={section?.title}
        onSelect={selectSection}
      />
      <View style={[contentPadding, styles.content]}>
        {data && section ? (
          <RowGroup>
            {isStart &&
              cards.map(card => (
                <CardRow
                  key={card.kind + card.personId}
                  card={card}
                  onOpen={({ kind, personId }) =>
                    actions.onOpenCard({ kind, personId, languageCode: data.scenario.languageCode })
                  }
                />
              ))}
            {section.rows.map(renderRow)}
            {isStart && data.scenario.servesFood && (
              <MenuWordsRow onPress={() => actions.onOpenMenu(data.scenario.languageCode)} />
            )}
          </RowGroup>
        ) : (
          !data && <LoadPlaceholder isError={isError} refetch={refetch} />
        )}
        {nextSection && (
          <Button
            title={`Next: ${nextSection.title}`}
            icon={ArrowRight}
            variant="plain"
            onPress={() => selectSection(nextSection.title)}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.s, paddingTop: spacing.m },
});
