import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius, spacing } from '../../../theme/tokens';
import { createStyles } from '../../../theme/useTheme';

/** Shows two lines of the first note, and all of `notes` after a tap. */
export function FoldedNote({ notes }: { notes: string[] }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNotes = isExpanded ? notes : notes.slice(0, 1);
  return (
    <Touchable
      label={`Good to know: ${shownNotes.join(' ')}`}
      aria-expanded={isExpanded}
      isRow
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.note}
      pressedStyle={styles.pressed}
    >
      <View style={styles.icon}>
        <Icon icon={Lightbulb} size={18} tone="primary" />
      </View>
      <View style={styles.text}>
        {shownNotes.map(note => (
          <Text key={note} variant="small" color="textSecondary" numberOfLines={isExpanded ? 0 : 2}>
            {note}
          </Text>
        ))}
      </View>
      <View style={styles.icon}>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  note: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.background,
  },
  pressed: { opacity: 0.7 },
  icon: { paddingVertical: 11 },
  text: { flex: 1, justifyContent: 'center', gap: spacing.s },
}));
