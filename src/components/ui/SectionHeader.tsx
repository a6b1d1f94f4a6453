import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  /** Drops the space above a header that starts its screen. */
  isFirst?: boolean;
  /** An IconButton at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, count, isFirst, children }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, isFirst && styles.first]}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View style={styles.count}>
          <Text variant="captionStrong" color="primaryText">
            {count}
          </Text>
        </View>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

/** The small heading above a group of settings rows. */
export function GroupLabel({ title, isFirst }: Pick<SectionHeaderProps, 'title' | 'isFirst'>) {
  const styles = useStyles();
  return (
    <Text
      variant="smallStrong"
      color="textSecondary"
      role="heading"
      style={[styles.groupLabel, isFirst && styles.first]}
    >
      {title}
    </Text>
  );
}

const useStyles = createStyles(({ tones }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingTop: spacing.l,
    paddingBottom: spacing.s,
    paddingHorizontal: 2,
  },
  action: { marginLeft: 'auto', marginVertical: -9 },
  first: { paddingTop: 0 },
  title: { flexShrink: 1 },
  count: {
    paddingHorizontal: spacing.s,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: tones.primary.border,
  },
  groupLabel: { paddingTop: spacing.l, paddingBottom: spacing.s, paddingHorizontal: spacing.xs },
}));
