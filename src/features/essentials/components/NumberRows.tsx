import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/tokens';
import { useLayoutDensity } from '../../../theme/useLayoutDensity';
import { createStyles } from '../../../theme/useTheme';
import type { CountryNumber } from '../countryNumbers';
import { openDialler } from '../openDialler';

interface NumberRowsProps {
  areaName: string;
  numbers: CountryNumber[];
}

export function NumberRows({ areaName, numbers }: NumberRowsProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayoutDensity();
  return (
    <RowGroup>
      {numbers.map(({ number, label }) => (
        <Touchable
          key={number}
          label={`Call ${number}, ${label}, ${areaName}`}
          onPress={() => void openDialler(number)}
          style={styles.row}
          isRow
          pressedStyle={styles.pressed}
        >
          <View style={[styles.text, !hasLargeText && styles.inlineText]}>
            <Text variant="title" tone="danger" style={styles.number}>
              {number}
            </Text>
            <Text variant="bodyStrong" style={styles.label}>
              {label}
            </Text>
          </View>
          <IconTile icon={Phone} tone="danger" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  number: { minWidth: 58 },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.m },
  label: { flexShrink: 1 },
}));
