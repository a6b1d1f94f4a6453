import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Gradient } from '../../../components/ui/Gradient';
import { Text } from '../../../components/ui/Text';
import { radius, spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { createStyles } from '../../../theme/useTheme';
import { formatCount, joinDetails } from '../../../utils/format';
import type { TodaySummary } from '../session';
import { ProgressRing } from './ProgressRing';

export interface TodayActions {
  onStart: () => void;
  onOpenLanguages: () => void;
}

interface TodayViewProps extends TodayActions {
  /** Undefined while it loads. The card keeps its height, so that nothing below it moves. */
  summary: TodaySummary | undefined;
}

function getContent({ summary, onStart, onOpenLanguages }: TodayViewProps) {
  const start = { title: 'Start', icon: Play, onPress: onStart };
  if (!summary) return { title: 'Your review', message: ' ', action: start };

  const { remainingCount, knownCount, totalCount, hasMore } = summary;
  // Only a pack of schema 1 has no key phrases.
  if (totalCount === 0) {
    return {
      title: 'A short daily review',
      message: 'Update this language, or star some phrases, to start.',
      action: { title: 'Check for an update', onPress: onOpenLanguages },
    };
  }
  const message = `You know ${knownCount} of ${formatCount(totalCount, 'key phrase')}.`;
  if (remainingCount > 0)
    return { title: `${formatCount(remainingCount, 'phrase')} to go over`, message, action: start };
  return { title: 'Done for today', message, action: hasMore && { ...start, title: 'Keep going' } };
}

export function TodayView(props: TodayViewProps) {
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayoutDensity();
  const { title, message, action } = getContent(props);
  const { minuteCount = 0, knownCount = 0, totalCount = 0 } = props.summary ?? {};
  return (
    <View style={styles.card}>
      <Gradient name="primary" />
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="captionStrong" color="onPrimaryMuted">
            {joinDetails('Today', minuteCount > 0 && `about ${formatCount(minuteCount, 'minute')}`)}
          </Text>
          <Text variant={isCompact ? 'section' : 'title'} color="onPrimary" role="heading">
            {title}
          </Text>
          <Text variant="small" color="onPrimaryMuted">
            {message}
          </Text>
        </View>
        {totalCount > 0 && !hasLargeText && (
          <ProgressRing count={knownCount} totalCount={totalCount} />
        )}
      </View>
      {action && <Button {...action} variant="tinted" style={styles.button} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.m, padding: 18, borderRadius: radius.xl, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  text: { flex: 1 },
  button: { backgroundColor: colors.card },
}));
