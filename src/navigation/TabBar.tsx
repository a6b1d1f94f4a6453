import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import type { TabParamList } from '../routes/types';
import { fonts, MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { createStyles } from '../theme/useTheme';

export type TabName = keyof TabParamList;

const TABS: { name: TabName; icon: LucideIcon }[] = [
  { name: 'Live', icon: Radar },
  { name: 'Practice', icon: BookOpen },
  { name: 'Favourites', icon: Star },
  { name: 'Settings', icon: Settings },
];

// VoiceOver has no trait for one tab; it announces the children of a `tabbar` as tabs.
const BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

interface TabBarProps {
  activeTab: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TabBar({ activeTab, onSelect }: TabBarProps) {
  const styles = useStyles();
  return (
    <View {...BAR_ROLE} style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeTab;
        const color = isActive ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} strokeWidth={isActive ? 2.3 : 1.8} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              numberOfLines={1}
              style={[styles.label, isActive && styles.activeLabel]}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
  },
  label: { fontSize: 11.5 },
  activeLabel: { fontFamily: fonts.bold },
}));
