import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import type { DietaryRestriction, EmergencyNumber, Scenario } from '../../../database/models';
import { NeedsRow } from '../../needs/NeedsRow';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { EmergencyNumbers } from '../components/EmergencyNumbers';

/** Shown until a pack brings its countries' own numbers. */
const BUNDLED_NUMBERS: EmergencyNumber[] = [
  { number: '112', label: 'All emergencies', countryCodes: ['EU', 'CH', 'TR'] },
  { number: '119', label: 'Ambulance and fire', countryCodes: ['JP'] },
  { number: '110', label: 'Police', countryCodes: ['JP'] },
];

interface EssentialsViewProps {
  scenarios: LoadState<Scenario[]>;
  /** Null when no pack is installed. */
  emergencyNumbers: EmergencyNumber[] | null;
  restrictions: DietaryRestriction[];
  onCall: (number: string) => void;
  onOpenScenario: (scenario: Scenario) => void;
  onOpenNeeds: () => void;
  onAddLanguage: () => void;
  onBack: () => void;
}

export function EssentialsView({
  scenarios,
  emergencyNumbers,
  restrictions,
  onCall,
  onOpenScenario,
  onOpenNeeds,
  onAddLanguage,
  onBack,
}: EssentialsViewProps) {
  return (
    <Screen header={<BackHeader title="Essentials" onBack={onBack} />}>
      <Loadable state={scenarios}>
        {data => (
          <ScreenScroll>
            {emergencyNumbers ? (
              <Stack gap="s">
                <ScenarioGrid
                  scenarios={data.filter(scenario => scenario.group === 'essentials')}
                  onSelect={onOpenScenario}
                />
                <NeedsRow restrictions={restrictions} onPress={onOpenNeeds} />
              </Stack>
            ) : (
              <NoPackState onAddLanguage={onAddLanguage} />
            )}
            <SectionHeader title="Emergency numbers" />
            <EmergencyNumbers numbers={emergencyNumbers ?? BUNDLED_NUMBERS} onCall={onCall} />
          </ScreenScroll>
        )}
      </Loadable>
    </Screen>
  );
}
