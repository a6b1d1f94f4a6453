import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type ToneName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  tone: ToneName;
  icon?: LucideIcon;
}

export function Badge({ text, tone, icon }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} strokeWidth={2.3} />}
      <Text variant="captionStrong" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.s,
  },
  text: { flexShrink: 1 },
});
