import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

/** Leaves the end of the previous title in view. */
const SELECTED_TAB_INSET = 72;

interface SectionBarProps {
  titles: string[];
  selectedTitle: string | undefined;
  onSelect: (title: string) => void;
}

export function SectionBar({ titles, selectedTitle = '', onSelect }: SectionBarProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<string, number>());

  useEffect(() => {
    const offset = tabOffsets.current.get(selectedTitle) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_INSET) });
  }, [selectedTitle]);

  return (
    <View role="tablist" aria-label="Sections" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {titles.map(title => {
          const isSelected = title === selectedTitle;
          return (
            <Touchable
              key={title}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => tabOffsets.current.set(title, nativeEvent.layout.x)}
              onPress={() => onSelect(title)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="smallStrong"
                color={isSelected ? 'primaryText' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.page },
  tabs: { gap: 20, paddingHorizontal: spacing.l },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primaryText },
  title: { fontSize: 15 },
}));
