import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { LANGUAGES } from '../../../domain/languages';
import type { Word } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';
import { CountryBadge } from '../../phrases/components/CountryBadge';
import { describeClash, listClashes } from '../clashes';

interface WordRowProps {
  word: Word;
  people: Person[];
  onOpen: (word: Word) => void;
}

export function WordRow({ word, people, onOpen }: WordRowProps) {
  const styles = useStyles();
  const { target, english, description } = word;
  const warnings = listClashes(word, people).map(describeClash);
  const isBorrowed = english.toLowerCase() === target.toLowerCase();
  const meaning = [description && isBorrowed ? '' : english, description]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={[target, meaning, ...warnings].join(', ')}
      onPress={() => onOpen(word)}
      style={styles.row}
      isRow
      pressedStyle={styles.pressed}
    >
      <View style={styles.text}>
        <Text variant="target" locale={LANGUAGES[word.languageCode].locale}>
          {target}
        </Text>
        <Text variant="small" color="textSecondary">
          {meaning}
        </Text>
        {word.countryCodes && <CountryBadge countryCodes={word.countryCodes} />}
      </View>
      {warnings.length > 0 && <Icon icon={TriangleAlert} tone="danger" size={18} />}
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1, gap: 1 },
}));
