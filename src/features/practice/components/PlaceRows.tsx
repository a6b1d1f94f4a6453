import Building from 'lucide-react-native/icons/building-2';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { City, Venue } from '../../../database/models';
import { formatCount, joinDetails } from '../../../utils/format';
import { LANGUAGES } from '../../packs/languages';
import { getScenarioTraits } from '../../scenarios/scenarioTraits';

export function CityRow({ city, onOpen }: { city: City; onOpen: (city: City) => void }) {
  return (
    <ListRow
      title={city.name}
      subtitle={formatCount(city.venueCount, 'venue')}
      leading={<IconTile icon={Building} tone="neutral" />}
      onPress={() => onOpen(city)}
    />
  );
}

export function VenueRow({ venue, onOpen }: { venue: Venue; onOpen: (venue: Venue) => void }) {
  const { name, localName, kind, scenarioKey, scenarioTitle, cityName, languageCode } = venue;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(kind ?? scenarioTitle, cityName)}
      leading={<IconTile {...getScenarioTraits(scenarioKey)} />}
      onPress={() => onOpen(venue)}
    >
      {localName !== null && localName !== name && (
        <Text variant="small" color="textSecondary" locale={LANGUAGES[languageCode].locale}>
          {localName}
        </Text>
      )}
    </ListRow>
  );
}
