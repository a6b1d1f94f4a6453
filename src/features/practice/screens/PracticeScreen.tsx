import { getScenarioSource } from '../../../domain/phraseSource';
import type { TabScreenProps } from '../../../routes/types';
import { useLanguageSelector } from '../../packs/hooks/useLanguageSelector';
import { TodayCard } from '../../review/components/TodayCard';
import { useCities, useScenarios } from '../../scenarios/catalogQueries';
import { PracticeView } from './PracticeScreen.view';

export function PracticeScreen({ navigation }: TabScreenProps<'Practice'>) {
  const openLanguages = () => navigation.navigate('Languages');
  const languageSelector = useLanguageSelector(openLanguages);
  const code = languageSelector.currentCode;
  return (
    <PracticeView
      languageSelector={languageSelector}
      scenarios={useScenarios(code)}
      cities={useCities().data?.filter(city => city.languageCode === code) ?? []}
      todayCard={
        code && (
          <TodayCard
            code={code}
            onStart={() => navigation.navigate('Review', { languageCode: code })}
            onOpenLanguages={openLanguages}
          />
        )
      }
      onOpenScenario={scenario => navigation.navigate('PhraseList', getScenarioSource(scenario))}
      onOpenCity={city => navigation.navigate('City', { cityId: city.id, cityName: city.name })}
      onOpen={(screen, languageCode) => navigation.navigate(screen, { languageCode })}
    />
  );
}
