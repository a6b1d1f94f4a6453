import { BackHeader } from '../../../components/ui/Header';
import { LoadPlaceholder, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import type { DietaryRestriction, EmergencyNumber, Scenario } from '../../../domain/models';
import { NeedsRow } from '../../needs/NeedsRow';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { getBundledNumbers } from '../bundledNumbers';
import { EmergencyNumbers } from '../components/EmergencyNumbers';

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
  const packNumbers = emergencyNumbers ?? [];

  function renderPhraseSets() {
    if (!scenarios.data)
      return <LoadPlaceholder isError={scenarios.isError} refetch={scenarios.refetch} />;
    if (!emergencyNumbers) return <NoPackState onAddLanguage={onAddLanguage} />;
    return (
      <Stack gap="s">
        <ScenarioGrid
          scenarios={scenarios.data.filter(scenario => scenario.group === 'essentials')}
          onSelect={onOpenScenario}
        />
        <NeedsRow restrictions={restrictions} onPress={onOpenNeeds} />
      </Stack>
    );
  }

  return (
    <Screen header={<BackHeader title="Essentials" onBack={onBack} />}>
      <ScreenScroll>
        {renderPhraseSets()}
        <SectionHeader title="Emergency numbers" />
        <EmergencyNumbers
          numbers={[...packNumbers, ...getBundledNumbers(packNumbers)]}
          onCall={onCall}
        />
      </ScreenScroll>
    </Screen>
  );
}
