import { View } from 'react-native';
import { IconTile } from '../../components/ui/IconTile';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Scenario } from '../../domain/models';
import { radius, spacing } from '../../theme/tokens';
import { useLayoutDensity } from '../../theme/useLayoutDensity';
import { createStyles } from '../../theme/useTheme';
import { formatCount } from '../../utils/format';
import { getScenarioTraits } from './scenarioTraits';

interface ScenarioGridProps {
  scenarios: Scenario[];
  /** The number of recently rehearsed phrases, by scenario id. */
  rehearsedCounts?: Record<string, number>;
  onSelect: (scenario: Scenario) => void;
}

export function ScenarioGrid({ scenarios, rehearsedCounts = {}, onSelect }: ScenarioGridProps) {
  const styles = useStyles();
  const { hasLargeText, isCompact } = useLayoutDensity();
  return (
    <View style={styles.grid}>
      {scenarios.map(scenario => {
        const { icon, tone } = getScenarioTraits(scenario);
        const rehearsedCount = rehearsedCounts[scenario.id] ?? 0;
        const detail =
          rehearsedCount > 0
            ? `${rehearsedCount}/${scenario.phraseCount} rehearsed`
            : formatCount(scenario.phraseCount, 'phrase');
        return (
          <View key={scenario.id} style={[styles.cell, hasLargeText && styles.fullWidthCell]}>
            <Touchable
              label={`${scenario.title}, ${detail}`}
              onPress={() => onSelect(scenario)}
              style={[styles.tile, isCompact && !hasLargeText && styles.stackedTile]}
            >
              <IconTile icon={icon} tone={tone} />
              <View style={styles.text}>
                <Text variant="smallStrong" style={styles.title}>
                  {scenario.title}
                </Text>
                <Text variant="caption" color="textMuted">
                  {detail}
                </Text>
                {rehearsedCount > 0 && (
                  <ProgressBar label="Rehearsed" progress={rehearsedCount / scenario.phraseCount} />
                )}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 11,
    paddingRight: spacing.s,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stackedTile: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.s },
  text: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 14.5, letterSpacing: -0.2 },
}));
