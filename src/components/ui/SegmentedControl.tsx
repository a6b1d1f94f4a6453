import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps {
  titles: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function SegmentedControl({ titles, selectedIndex, onSelect }: SegmentedControlProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {titles.map((title, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'primaryText' : 'textSecondary'}
              style={styles.title}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.m,
  },
  selected: { backgroundColor: colors.card },
  title: { textAlign: 'center' },
}));
