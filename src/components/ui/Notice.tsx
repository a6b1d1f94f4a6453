import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, type ToneName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeProps {
  tone: ToneName;
  /** Without an icon, the notice shows an activity indicator. */
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  onDismiss?: () => void;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  action,
  secondaryAction,
  onDismiss,
}: NoticeProps) {
  const { foreground, background, border } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background, borderColor: border }]}>
      <View style={styles.icon}>
        {icon ? (
          <Icon icon={icon} tone={tone} size={18} />
        ) : (
          <ActivityIndicator size="small" color={foreground} aria-label={message} />
        )}
      </View>
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text
          variant={title ? 'small' : 'smallMedium'}
          color="textSecondary"
          tone={title ? undefined : tone}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            {[action, secondaryAction].map(
              item =>
                item && (
                  <Touchable
                    key={item.title}
                    label={item.title}
                    onPress={item.onPress}
                    style={styles.action}
                  >
                    <Text variant="smallStrong" tone={tone} style={styles.actionTitle}>
                      {item.title}
                    </Text>
                  </Touchable>
                ),
            )}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label="Dismiss"
            size={18}
            color="textSecondary"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.m,
    borderRadius: radius.l,
    borderWidth: 1,
  },
  icon: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.s,
    marginBottom: -spacing.m,
  },
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.l,
    paddingVertical: 10,
  },
  actionTitle: { textDecorationLine: 'underline' },
  dismiss: { margin: -spacing.m, marginLeft: -spacing.s },
});
