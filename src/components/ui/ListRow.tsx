import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Drawn under the subtitle. */
  children?: ReactNode;
  /** Makes the row a radio button or a checkbox. Without it, the row shows a chevron. */
  selection?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  onPress: () => void;
}

export function ListRow({ title, subtitle, leading, children, selection, onPress }: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={selection?.role}
      aria-checked={selection?.isChecked}
      onPress={onPress}
      style={styles.row}
      isRow
      pressedStyle={styles.pressed}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {selection ? (
        <View style={[styles.indicator, selection.isChecked && styles.checkedIndicator]}>
          {selection.isChecked && <Icon icon={Check} size={16} strokeWidth={3} color="onPrimary" />}
        </View>
      ) : (
        <Icon icon={ChevronRight} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 56,
    paddingHorizontal: spacing.l,
    paddingVertical: 11,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1 },
  indicator: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
