import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function HeaderBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View testID="header" style={styles.bar}>
        {children}
      </View>
    </View>
  );
}

export function BackButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={ChevronLeft} label="Back" size={26} onPress={onPress} />;
}

interface RootHeaderProps {
  title: string;
  logo?: ReactNode;
  children?: ReactNode;
}

export function RootHeader({ title, logo, children }: RootHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.rootTitle}>
        {logo}
        <Text
          variant="headline"
          role="heading"
          testID={logo ? 'wordmark' : undefined}
          maxFontSizeMultiplier={logo ? 1 : MAX_BAR_FONT_SCALE}
          numberOfLines={1}
          style={styles.shrinkable}
        >
          {title}
        </Text>
      </View>
      <View style={styles.rootActions}>{children}</View>
    </HeaderBar>
  );
}

interface BackHeaderProps {
  title: string;
  onBack: () => void;
  /** At most one IconButton. */
  children?: ReactNode;
}

export function BackHeader({ title, onBack, children }: BackHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <BackButton onPress={onBack} />
      <Text
        variant="barTitle"
        role="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={2}
        style={styles.centredTitle}
      >
        {title}
      </Text>
      <View style={styles.actionSlot}>{children}</View>
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: 6,
  },
  rootTitle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingLeft: 10,
  },
  rootActions: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  shrinkable: { flexShrink: 1 },
  centredTitle: { flex: 1, textAlign: 'center' },
  actionSlot: { width: sizes.touchTarget },
}));
