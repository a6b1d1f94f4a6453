import { Linking } from 'react-native';
import { showToast } from '../../../components/ui/Toast';
import { getScenarioSource } from '../../../domain/phraseSource';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useSetting } from '../../../runtime/useSettings';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { useCurrentLanguage } from '../../packs/hooks/usePacks';
import { useScenarios } from '../../scenarios/catalogQueries';
import { EssentialsView } from './EssentialsScreen.view';

async function openDialler(number: string): Promise<void> {
  const url = `tel:${number}`;
  try {
    await Linking.openURL(url);
  } catch {
    // On iOS, `openURL` also rejects when the user cancels the call prompt.
    if (await Linking.canOpenURL(url).catch(() => false)) return;
    showToast({
      tone: 'danger',
      message: `This device can’t make calls. Dial ${number} on a phone.`,
    });
  }
}

export function EssentialsScreen({ navigation }: RootScreenProps<'Essentials'>) {
  const code = useCurrentLanguage();
  return (
    <EssentialsView
      scenarios={useScenarios(code)}
      emergencyNumbers={useInstalledPack(code)?.emergencyNumbers ?? null}
      restrictions={useSetting('dietaryRestrictions')}
      onCall={number => void openDialler(number)}
      onOpenScenario={scenario => navigation.navigate('PhraseList', getScenarioSource(scenario))}
      onOpenNeeds={() => navigation.navigate('Needs')}
      onAddLanguage={() => navigation.popTo('Tabs', { screen: 'Settings' })}
      onBack={() => closeScreen(navigation)}
    />
  );
}
