import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing, type ToneName } from '../../theme/tokens';
import { type Action, Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
  title: { marginTop: spacing.l, textAlign: 'center' },
  message: { marginTop: spacing.xs, textAlign: 'center' },
  action: { marginTop: spacing.xl, alignSelf: 'stretch' },
});
