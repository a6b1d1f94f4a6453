import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { spacing } from '../../../theme/tokens';
import { formatDistance } from '../../../utils/format';
import { getScenarioTraits } from '../../scenarios/scenarioTraits';
import { getOptionTitle, type LocatedOption } from '../ranking/liveOption';

interface OptionChipsProps {
  options: LocatedOption[];
  /** While the position is being checked, the chips may be out of date. */
  isDisabled?: boolean;
  onSelect: (option: LocatedOption) => void;
}

export function OptionChips({ options, isDisabled, onSelect }: OptionChipsProps) {
  if (options.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, isDisabled && styles.disabled]}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={option.id}
          title={getOptionTitle(option)}
          detail={option.distanceM === 0 ? 'Here' : formatDistance(option.distanceM)}
          icon={getScenarioTraits(option.scenario).icon}
          disabled={isDisabled}
          onPress={() => onSelect(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.l, flexGrow: 0 },
  disabled: { opacity: 0.5 },
  chips: { gap: spacing.s, paddingHorizontal: spacing.l },
});
