import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Currency } from '../../domain/currencies';
import { radius, sizes } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { appendKey, getSeparator, type EntryKind } from './padEntry';

const DIGITS = [...'123456789'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface KeypadProps {
  kind: EntryKind;
  currency?: Currency;
  entry: string;
  deleteLabel: string;
  onChange: (entry: string) => void;
}

export function Keypad({ kind, currency, entry, deleteLabel, onChange }: KeypadProps) {
  const styles = useStyles();
  const [hasLetters, setHasLetters] = useState(false);
  const cellStyle = [styles.cell, hasLetters && styles.letterCell];
  const separator = getSeparator(kind, currency);
  const acceptsLetters = appendKey(kind, '', 'A') === 'A';

  const renderKey = (label: string, onPress: () => void, content?: ReactNode) => (
    <View key={label} style={cellStyle}>
      <Touchable label={label} onPress={onPress} style={styles.key} pressedStyle={styles.pressed}>
        {content ?? (
          <Text variant={label.length > 1 ? 'smallStrong' : 'headline'} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
  const renderCharacter = (key: string) =>
    renderKey(key, () => onChange(appendKey(kind, entry, key)));

  return (
    <View style={styles.keypad}>
      {(hasLetters ? LETTERS : DIGITS).map(renderCharacter)}
      {acceptsLetters && renderKey(hasLetters ? '123' : 'ABC', () => setHasLetters(!hasLetters))}
      {separator && renderCharacter(separator)}
      {!acceptsLetters && !separator && <View style={cellStyle} />}
      {!hasLetters && renderCharacter('0')}
      {renderKey(deleteLabel, () => onChange(entry.slice(0, -1)), <Icon icon={Delete} size={22} />)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  letterCell: { width: '16.66%', padding: 2 },
  key: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  pressed: { backgroundColor: colors.fillPressed },
}));
