import Building from 'lucide-react-native/icons/building-2';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { LANGUAGES } from '../../../domain/languages';
import type { City, Venue } from '../../../domain/models';
import { getVenueTitle } from '../../../domain/venueTitle';
import { formatCount, joinDetails } from '../../../utils/format';
import { getScenarioTraits } from '../../scenarios/scenarioTraits';

function LocalName({ place, title }: { place: City | Venue; title: string }) {
  const signName = place.localName ?? place.name;
  if (signName === title) return null;
  return (
    <Text variant="small" color="textSecondary" locale={LANGUAGES[place.languageCode].locale}>
      {signName}
    </Text>
  );
}

export function CityRow({ city, onOpen }: { city: City; onOpen: (city: City) => void }) {
  return (
    <ListRow
      title={city.name}
      subtitle={formatCount(city.venueCount, 'venue')}
      leading={<IconTile icon={Building} tone="neutral" />}
      onPress={() => onOpen(city)}
    >
      <LocalName place={city} title={city.name} />
    </ListRow>
  );
}

export function VenueRow({ venue, onOpen }: { venue: Venue; onOpen: (venue: Venue) => void }) {
  const { kind, scenario, cityName } = venue;
  return (
    <ListRow
      title={getVenueTitle(venue)}
      subtitle={joinDetails(kind ?? scenario.title, cityName)}
      leading={<IconTile {...getScenarioTraits(scenario)} />}
      onPress={() => onOpen(venue)}
    >
      <LocalName place={venue} title={getVenueTitle(venue)} />
    </ListRow>
  );
}
