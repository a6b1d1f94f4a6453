import { Linking } from 'react-native';
import { showToast } from '../../../components/ui/Toast';
import { closeScreen } from '../../../navigation/closeScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { useSetting } from '../../../store/useSettings';
import { useCurrentLanguage, useInstalledPack } from '../../packs/hooks/usePacks';
import { getScenarioSource } from '../../phrases/phraseSource';
import { useScenarios } from '../../scenarios/catalogQueries';
import { EssentialsView } from './EssentialsScreen.view';

function openDialler(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() =>
    showToast({
      tone: 'danger',
      message: `This device can’t make calls. Dial ${number} on a phone.`,
    }),
  );
}

export function EssentialsScreen({ navigation }: RootScreenProps<'Essentials'>) {
  const code = useCurrentLanguage();
  return (
    <EssentialsView
      scenarios={useScenarios(code)}
      emergencyNumbers={useInstalledPack(code)?.emergencyNumbers ?? null}
      restrictions={useSetting('dietaryRestrictions')}
      onCall={openDialler}
      onOpenScenario={scenario => navigation.navigate('PhraseList', getScenarioSource(scenario))}
      onOpenNeeds={() => navigation.navigate('Needs')}
      onAddLanguage={() => navigation.popTo('Tabs', { screen: 'Settings' })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
