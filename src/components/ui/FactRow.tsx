import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface Fact {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  text: string;
}

export function FactRow({ icon, tone, title, text }: Fact) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
  text: { flex: 1, gap: 2 },
});
