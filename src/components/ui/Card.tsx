import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of full-width rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a virtualised list, drawn so that consecutive rows look like one RowGroup. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={styles.segmentDivider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderWidth: 1, borderRadius: radius.l },
    padded: { padding: spacing.l },
    divider: { height: 1, marginHorizontal: spacing.l, backgroundColor: colors.divider },
    segment: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    segmentDivider: { height: 1, backgroundColor: colors.divider },
    firstSegment: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.l,
      borderTopRightRadius: radius.l,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.l,
      borderBottomRightRadius: radius.l,
    },
  };
});
