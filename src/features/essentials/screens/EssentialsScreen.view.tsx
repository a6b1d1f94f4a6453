import { BackHeader } from '../../../components/ui/Header';
import { LoadPlaceholder, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import type { DietaryRestriction, EmergencyNumber, Scenario } from '../../../domain/models';
import { NeedsRow } from '../../needs/NeedsRow';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { EmergencyNumbers } from '../components/EmergencyNumbers';

interface EssentialsViewProps {
  scenarios: LoadState<Scenario[]>;
  /** Null when no pack is installed. */
  emergencyNumbers: EmergencyNumber[] | null;
  countryCode: string | null;
  restrictions: DietaryRestriction[];
  onOpenScenario: (scenario: Scenario) => void;
  onOpenNeeds: () => void;
  onAddLanguage: () => void;
  onBack: () => void;
}

export function EssentialsView({
  scenarios,
  emergencyNumbers,
  countryCode,
  restrictions,
  onOpenScenario,
  onOpenNeeds,
  onAddLanguage,
  onBack,
}: EssentialsViewProps) {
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
        <EmergencyNumbers countryCode={countryCode} packNumbers={emergencyNumbers ?? []} />
      </ScreenScroll>
    </Screen>
  );
}
