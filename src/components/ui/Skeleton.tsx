import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion, radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { RowGroup } from './Card';

const APPEARANCE_DELAY_MS = 200;
const TITLE_WIDTHS = ['82%', '64%', '90%', '56%'] as const;

/** Appears after a delay, so that a fast load does not flash. */
export function Skeleton() {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(APPEARANCE_DELAY_MS).duration(motion.entranceMs)}
    >
      <RowGroup>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.lines}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={[styles.line, styles.titleLine, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
            <View style={styles.tile} />
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, padding: spacing.l },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radius.s, backgroundColor: colors.fill },
  shortLine: { width: '45%' },
  titleLine: { height: 18 },
  tile: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: colors.fill },
}));
