import { View } from 'react-native';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { LANGUAGES } from '../../domain/languages';
import type { Scenario } from '../../domain/models';
import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/format';
import { getScenarioTraits } from './scenarioTraits';
import { Tile, TileGrid } from './Tile';

interface ScenarioGridProps {
  scenarios: Scenario[];
  onSelect: (scenario: Scenario) => void;
}

function getGroupTitle({ group, languageCode }: Scenario): string {
  const titles: Record<string, string> = {
    universal: 'Everyday places',
    trip: 'Around the trip',
    special: `${LANGUAGES[languageCode].name} specials`,
    essentials: 'Essentials',
  };
  return titles[group] ?? 'More';
}

/** One grid for each group of `scenarios`, titled when there are several. */
export function ScenarioGrid({ scenarios, onSelect }: ScenarioGridProps) {
  const groups = [...groupBy(scenarios, getGroupTitle)];
  return (
    <View>
      {groups.map(([title, groupScenarios], index) => (
        <View key={title}>
          {groups.length > 1 && (
            <SectionHeader title={title} count={groupScenarios.length} isFirst={index === 0} />
          )}
          <TileGrid>
            {groupScenarios.map(scenario => (
              <Tile
                key={scenario.id}
                {...getScenarioTraits(scenario)}
                title={scenario.title}
                detail={formatCount(scenario.phraseCount, 'phrase')}
                onPress={() => onSelect(scenario)}
              />
            ))}
          </TileGrid>
        </View>
      ))}
    </View>
  );
}
