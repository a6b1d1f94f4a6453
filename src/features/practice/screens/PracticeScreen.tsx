import { getScenarioSource } from '../../../domain/phraseSource';
import type { TabScreenProps } from '../../../routes/types';
import { useLanguageSelector } from '../../packs/hooks/useLanguageSelector';
import { useCities, useScenarios } from '../../scenarios/catalogQueries';
import { useRehearsedCounts } from '../usePracticeHistory';
import { PracticeView } from './PracticeScreen.view';

export function PracticeScreen({ navigation }: TabScreenProps<'Practice'>) {
  const languageSelector = useLanguageSelector(() => navigation.navigate('Settings'));
  const code = languageSelector.currentCode;
  return (
    <PracticeView
      languageSelector={languageSelector}
      scenarios={useScenarios(code)}
      cities={useCities().data?.filter(city => city.languageCode === code) ?? []}
      rehearsedCounts={useRehearsedCounts(code)}
      onOpenScenario={scenario => navigation.navigate('PhraseList', getScenarioSource(scenario))}
      onOpenCity={city => navigation.navigate('City', { cityId: city.id, cityName: city.name })}
      onOpenSearch={languageCode => navigation.navigate('Search', { languageCode })}
    />
  );
}
