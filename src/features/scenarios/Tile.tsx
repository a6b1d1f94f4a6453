import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { radius, spacing, type ToneName } from '../../theme/tokens';
import { useLayoutDensity } from '../../theme/useLayoutDensity';
import { createStyles } from '../../theme/useTheme';

interface TileProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  detail: string;
  onPress: () => void;
}

export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

/** Half the width of its TileGrid, or all of it with large text. */
export function Tile({ icon, tone, title, detail, onPress }: TileProps) {
  const styles = useStyles();
  const { hasLargeText, isCompact } = useLayoutDensity();
  return (
    <View style={[styles.cell, hasLargeText && styles.fullWidthCell]}>
      <Touchable
        label={`${title}, ${detail}`}
        onPress={onPress}
        style={[styles.tile, isCompact && !hasLargeText && styles.stackedTile]}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="smallStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 11,
    paddingRight: spacing.s,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stackedTile: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.s },
  text: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 14.5, letterSpacing: -0.2 },
}));
