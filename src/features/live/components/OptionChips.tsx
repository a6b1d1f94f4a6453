import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { spacing } from '../../../theme/tokens';
import { formatDistance } from '../../../utils/format';
import { getScenarioTraits } from '../../scenarios/scenarioTraits';
import { getOptionTitle, type LocatedOption } from '../liveOption';

interface OptionChipsProps {
  options: LocatedOption[];
  onSelect: (option: LocatedOption) => void;
}

export function OptionChips({ options, onSelect }: OptionChipsProps) {
  if (options.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={option.id}
          title={getOptionTitle(option)}
          detail={option.distanceM === 0 ? 'Here' : formatDistance(option.distanceM)}
          icon={getScenarioTraits(option.scenario).icon}
          onPress={() => onSelect(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.l, flexGrow: 0 },
  chips: { gap: spacing.s, paddingHorizontal: spacing.l },
});
