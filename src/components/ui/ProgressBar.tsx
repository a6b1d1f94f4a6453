import { View } from 'react-native';
import { radius } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 4,
    marginTop: 6,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.fillPressed,
  },
  fill: { height: 4, borderRadius: radius.full, backgroundColor: colors.primaryText },
}));
