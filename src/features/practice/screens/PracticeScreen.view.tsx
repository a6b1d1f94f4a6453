import BookA from 'lucide-react-native/icons/book-a';
import Ear from 'lucide-react-native/icons/ear';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/ui/Card';
import { RootHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Stack } from '../../../components/ui/Stack';
import { getCountryName } from '../../../domain/countries';
import type { City, LanguageCode, Scenario } from '../../../domain/models';
import { groupBy } from '../../../utils/collections';
import {
  LanguageSelector,
  type LanguageSelectorProps,
} from '../../packs/components/LanguageSelector';
import { NoPackState } from '../../packs/components/NoPackState';
import { ScenarioGrid } from '../../scenarios/ScenarioGrid';
import { Tile, TileGrid } from '../../scenarios/Tile';
import { CityRow } from '../components/CatalogRows';

interface PracticeViewProps {
  languageSelector: LanguageSelectorProps;
  scenarios: LoadState<Scenario[]>;
  cities: City[];
  todayCard: ReactNode;
  onOpenScenario: (scenario: Scenario) => void;
  onOpenCity: (city: City) => void;
  onOpen: (screen: 'Search' | 'HearPrices' | 'Words', code: LanguageCode) => void;
}

function Catalog({
  code,
  catalog,
  cities,
  todayCard,
  onOpenScenario,
  onOpenCity,
  onOpen,
}: PracticeViewProps & { code: LanguageCode; catalog: Scenario[] }) {
  return (
    <>
      <Stack gap="l">
        <Stack>
          {todayCard}
          <TileGrid>
            <Tile
              icon={Ear}
              tone="success"
              title="Hear prices"
              detail="Numbers by ear"
              onPress={() => onOpen('HearPrices', code)}
            />
            <Tile
              icon={BookA}
              tone="violet"
              title="Words"
              detail="Menus and signs"
              onPress={() => onOpen('Words', code)}
            />
          </TileGrid>
        </Stack>
        <ScenarioGrid scenarios={catalog} onSelect={onOpenScenario} />
      </Stack>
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
  const { languageSelector, scenarios, onOpen } = props;
  const code = languageSelector.currentCode;
  const header = (
    <RootHeader title="Practice">
      {code && <IconButton icon={Search} label="Search" onPress={() => onOpen('Search', code)} />}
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
