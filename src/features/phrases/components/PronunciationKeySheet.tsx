import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { InstalledPack } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';

export function PronunciationKeySheet({
  pack,
  onClose,
}: {
  pack: InstalledPack;
  onClose: () => void;
}) {
  const { summary, sounds } = pack.pronunciationKey;
  return (
    <Sheet title={`How to read ${LANGUAGES[pack.code].name}`} onClose={onClose}>
      <Stack style={styles.content}>
        <Text color="textSecondary">{summary}</Text>
        {sounds.map(({ symbol, description }) => (
          <View key={symbol} accessible style={styles.sound}>
            <Text variant="bodyStrong" color="primaryText" style={styles.symbol}>
              {symbol}
            </Text>
            <Text style={styles.description}>{description}</Text>
          </View>
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingTop: spacing.xs },
  sound: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.m },
  symbol: { minWidth: 44 },
  description: { flex: 1 },
});
