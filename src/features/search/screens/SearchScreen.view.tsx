import Ear from 'lucide-react-native/icons/ear';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FactRow } from '../../../components/ui/FactRow';
import { BackButton, HeaderBar } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen, ScreenScroll } from '../../../components/ui/Screen';
import { type ListSection, SectionedList } from '../../../components/ui/SectionedList';
import { Stack } from '../../../components/ui/Stack';
import type { SearchableLine } from '../../../database/phraseRepository';
import { LANGUAGES } from '../../../domain/languages';
import type { City, LanguageCode, Venue } from '../../../domain/models';
import { LineRow } from '../../phrases/components/LineRow';
import { CityRow, VenueRow } from '../../practice/components/CatalogRows';
import { SearchField } from '../components/SearchField';
import { isPlaceQuery } from '../isPlaceQuery';
import type { SearchContent } from '../searchIndex';

interface SearchViewProps {
  languageCode: LanguageCode;
  query: string;
  /** The data is null for a blank query. */
  results: LoadState<SearchContent | null>;
  onChangeQuery: (query: string) => void;
  onOpenPhrase: (phraseId: string) => void;
  onOpenVenue: (venue: Venue) => void;
  onOpenCity: (city: City) => void;
  onBack: () => void;
}

interface ResultRow {
  id: string;
  element: ReactElement;
}

function createSections(
  { lines, venues, cities }: SearchContent,
  { languageCode, query, onOpenPhrase, onOpenVenue, onOpenCity }: SearchViewProps,
): ListSection<ResultRow>[] {
  const createLineRow = (line: SearchableLine) => ({
    id: line.id,
    element: (
      <LineRow
        line={{ ...line, languageCode }}
        meaning={line.meaning}
        isHeard={line.isHeard === 1}
        onPress={() => onOpenPhrase(line.phraseId)}
      />
    ),
  });
  const travellerSection = {
    title: 'You can say',
    rows: lines.filter(line => !line.isHeard).map(createLineRow),
  };
  const staffSection = {
    title: 'You may hear',
    rows: lines.filter(line => line.isHeard).map(createLineRow),
  };
  // The section that holds the best match comes first.
  const lineSections = lines[0]?.isHeard
    ? [staffSection, travellerSection]
    : [travellerSection, staffSection];
  const placeSections = [
    {
      title: 'Cities',
      rows: cities.map(city => ({
        id: city.id,
        element: <CityRow city={city} onOpen={onOpenCity} />,
      })),
    },
    {
      title: 'Venues',
      rows: venues.map(venue => ({
        id: venue.id,
        element: <VenueRow venue={venue} onOpen={onOpenVenue} />,
      })),
    },
  ];
  return isPlaceQuery(query, [...cities, ...venues])
    ? [...placeSections, ...lineSections]
    : [...lineSections, ...placeSections];
}

function SearchTips({ languageName }: { languageName: string }) {
  return (
    <ScreenScroll keyboardShouldPersistTaps="handled">
      <Card>
        <Stack gap="l">
          <FactRow
            icon={MessageCircle}
            title="Something to say"
            text="Type it in English, such as “bill” or “toilet”."
          />
          <FactRow
            icon={Ear}
            tone="success"
            title="Something you heard"
            text={`Type it in ${languageName}, or as it sounded. Accents don’t matter.`}
          />
          <FactRow
            icon={MapPin}
            tone="violet"
            title="Somewhere you’re going"
            text="Type the name of a venue or a city."
          />
        </Stack>
      </Card>
    </ScreenScroll>
  );
}

export function SearchView(props: SearchViewProps) {
  const { languageCode, query, results, onChangeQuery, onBack } = props;
  const languageName = LANGUAGES[languageCode].name;
  const header = (
    <HeaderBar>
      <BackButton onPress={onBack} />
      <SearchField label={`Search ${languageName}`} value={query} onChange={onChangeQuery} />
    </HeaderBar>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header}>
        <Loadable state={results}>
          {content =>
            content ? (
              <SectionedList
                sections={createSections(content, props)}
                getRowKey={row => row.id}
                renderRow={row => row.element}
                emptyState={
                  <EmptyState
                    icon={SearchX}
                    tone="neutral"
                    title={`Nothing found for “${query.trim()}”`}
                    message="Try one word, or just the part that you’re sure of."
                    action={{ title: 'Start again', onPress: () => onChangeQuery('') }}
                  />
                }
              />
            ) : (
              <SearchTips languageName={languageName} />
            )
          }
        </Loadable>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
