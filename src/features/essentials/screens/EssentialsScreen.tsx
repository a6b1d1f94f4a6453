import { getScenarioSource } from '../../../domain/phraseSource';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { useCurrentLanguage } from '../../packs/hooks/usePacks';
import { useScenarios } from '../../scenarios/catalogQueries';
import { usePositionCountry } from '../usePositionCountry';
import { EssentialsView } from './EssentialsScreen.view';

export function EssentialsScreen({ navigation }: RootScreenProps<'Essentials'>) {
  const code = useCurrentLanguage();
  return (
    <EssentialsView
      scenarios={useScenarios(code)}
      emergencyNumbers={useInstalledPack(code)?.emergencyNumbers ?? null}
      countryCode={usePositionCountry()}
      onOpenScenario={scenario => navigation.navigate('PhraseList', getScenarioSource(scenario))}
      onOpenCard={({ kind, personId }) =>
        code && navigation.navigate('Card', { kind, personId, languageCode: code })
      }
      onEditCards={() => navigation.navigate('Cards')}
      onAddLanguage={() => navigation.navigate('Languages')}
      onBack={() => closeScreen(navigation)}
    />
  );
}
