import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { type Action, Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

export interface MissingRequirement {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

interface ReadinessViewProps {
  /** What is already in place. */
  completedTitles: string[];
  missingRequirements: MissingRequirement[];
  /** A download or a check has not finished, so the card does not claim readiness. */
  isPending?: boolean;
  onDismiss?: () => void;
}

export function ReadinessView({
  completedTitles,
  missingRequirements,
  isPending,
  onDismiss,
}: ReadinessViewProps) {
  const settledTitle = isPending ? 'Getting ready…' : 'Ready to travel';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {missingRequirements.length === 0
            ? settledTitle
            : `Ready to travel? ${formatCount(missingRequirements.length, 'step')} left`}
        </Text>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon={X}
              label="Dismiss Ready to travel"
              size={18}
              color="textSecondary"
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {completedTitles.length > 0 && (
        <View style={styles.completed}>
          {completedTitles.map(title => (
            <Badge key={title} text={title} tone="success" icon={CircleCheck} />
          ))}
        </View>
      )}
      {missingRequirements.map(({ icon, title, message, action }) => (
        <View key={title} style={styles.requirement}>
          <IconTile icon={icon} tone="warning" />
          <View style={styles.requirementText}>
            <Text variant="smallStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </View>
          {action && (
            <Button {...action} label={`${action.title}: ${title}`} variant="tinted" size="small" />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s, padding: 14 },
  header: { flexDirection: 'row', gap: spacing.m },
  title: { flex: 1 },
  dismiss: { margin: -11 },
  completed: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  requirement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
    rowGap: spacing.s,
    marginTop: spacing.xs,
  },
  requirementText: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
