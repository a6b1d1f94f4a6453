import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Badge } from './Badge';
import { Stack } from './Stack';
import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: string[] }) {
  return (
    <Stack>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge text={String(index + 1)} tone="primary" />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.m },
  text: { flex: 1 },
});
