import { BackHeader } from '../../../components/ui/Header';
import { LoadPlaceholder, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import type { EmergencyNumber, Scenario } from '../../../domain/models';
import type { CardSummary } from '../../cards/cardKinds';
import { MyCardsRows } from '../../cards/components/CardRow';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { EmergencyNumbers } from '../components/EmergencyNumbers';

interface EssentialsViewProps {
  scenarios: LoadState<Scenario[]>;
  /** Null when no pack is installed. */
  emergencyNumbers: EmergencyNumber[] | null;
  countryCode: string | null;
  onOpenScenario: (scenario: Scenario) => void;
  onOpenCard: (card: CardSummary) => void;
  onEditCards: () => void;
  onAddLanguage: () => void;
  onBack: () => void;
}

export function EssentialsView({
  scenarios,
  emergencyNumbers,
  countryCode,
  onOpenScenario,
  onOpenCard,
  onEditCards,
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
        <MyCardsRows onOpenCard={onOpenCard} onEdit={onEditCards} />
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
