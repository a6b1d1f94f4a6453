import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getCountryName } from '../../../domain/countries';
import type { EmergencyNumber } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { formatList } from '../../../utils/format';

interface EmergencyNumbersProps {
  numbers: EmergencyNumber[];
  onCall: (number: string) => void;
}

export function EmergencyNumbers({ numbers, onCall }: EmergencyNumbersProps) {
  const styles = useStyles();
  return (
    <RowGroup>
      {numbers.map(({ number, label, countryCodes }) => {
        const countries = formatList(countryCodes.map(getCountryName));
        return (
          <Touchable
            key={`${number} ${countries}`}
            label={`Call ${number}, ${label}, ${countries}`}
            onPress={() => onCall(number)}
            style={styles.row}
            isRow
            pressedStyle={styles.pressed}
          >
            <Text variant="title" tone="danger" style={styles.number}>
              {number}
            </Text>
            <View style={styles.text}>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" color="textMuted">
                {countries}
              </Text>
            </View>
            <IconTile icon={Phone} tone="danger" />
          </Touchable>
        );
      })}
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
  number: { minWidth: 48 },
  text: { flex: 1 },
}));
