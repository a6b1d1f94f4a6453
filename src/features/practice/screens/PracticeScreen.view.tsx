import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { RootHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { getCountryName } from '../../../domain/countries';
import { LANGUAGES } from '../../../domain/languages';
import type { City, LanguageCode, Scenario } from '../../../domain/models';
import { groupBy } from '../../../utils/collections';
import {
  LanguageSelector,
  type LanguageSelectorProps,
} from '../../packs/components/LanguageSelector';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { CityRow } from '../components/CatalogRows';

interface PracticeViewProps {
  languageSelector: LanguageSelectorProps;
  scenarios: LoadState<Scenario[]>;
  cities: City[];
  rehearsedCounts: Record<string, number> | undefined;
  onOpenScenario: (scenario: Scenario) => void;
  onOpenCity: (city: City) => void;
  onOpenSearch: (code: LanguageCode) => void;
}

function Catalog({
  code,
  catalog,
  cities,
  rehearsedCounts,
  onOpenScenario,
  onOpenCity,
}: PracticeViewProps & { code: LanguageCode; catalog: Scenario[] }) {
  const groupTitles: Record<string, string> = {
    trip: 'Around the trip',
    universal: 'Everyday places',
    special: `${LANGUAGES[code].name} specials`,
    essentials: 'Essentials',
  };
  return (
    <>
      {[...groupBy(catalog, scenario => scenario.group)].map(([group, scenarios], index) => (
        <View key={group}>
          <SectionHeader
            title={groupTitles[group] ?? 'More'}
            count={scenarios.length}
            isFirst={index === 0}
          />
          <ScenarioGrid
            scenarios={scenarios}
            rehearsedCounts={rehearsedCounts}
            onSelect={onOpenScenario}
          />
        </View>
      ))}
      {[...groupBy(cities, city => city.countryCode)].map(([countryCode, countryCities]) => (
        <View key={countryCode}>
          <SectionHeader title={getCountryName(countryCode)} count={countryCities.length} />
          <RowGroup>
            {countryCities.map(city => (
              <CityRow key={city.id} city={city} onOpen={onOpenCity} />
            ))}
          </RowGroup>
        </View>
      ))}
    </>
  );
}

export function PracticeView(props: PracticeViewProps) {
  const { languageSelector, scenarios, onOpenSearch } = props;
  const code = languageSelector.currentCode;
  const header = (
    <RootHeader title="Practice">
      {code && <IconButton icon={Search} label="Search" onPress={() => onOpenSearch(code)} />}
      <LanguageSelector {...languageSelector} />
    </RootHeader>
  );
  return (
    <Screen header={header}>
      <Loadable state={scenarios}>
        {catalog => (
          <ScreenScroll>
            {code ? (
              <Catalog {...props} code={code} catalog={catalog} />
            ) : (
              <NoPackState onAddLanguage={languageSelector.onAddLanguage} />
            )}
          </ScreenScroll>
        )}
      </Loadable>
    </Screen>
  );
}
