import Building from 'lucide-react-native/icons/building-2';
import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { SectionedList } from '../../../components/ui/SectionedList';
import type { Venue } from '../../../domain/models';
import { groupBy } from '../../../utils/collections';
import { VenueRow } from '../components/CatalogRows';

interface CityViewProps {
  cityName: string;
  venues: LoadState<Venue[]>;
  onOpenVenue: (venue: Venue) => void;
  onBack: () => void;
}

export function CityView({ cityName, venues, onOpenVenue, onBack }: CityViewProps) {
  return (
    <Screen header={<BackHeader title={cityName} onBack={onBack} />}>
      <Loadable state={venues}>
        {data => (
          <SectionedList
            sections={[...groupBy(data, venue => venue.scenario.title)].map(([title, rows]) => ({
              title,
              rows,
            }))}
            getRowKey={venue => venue.id}
            renderRow={venue => <VenueRow venue={venue} onOpen={onOpenVenue} />}
            emptyState={
              <EmptyState
                icon={Building}
                title={`No venues in ${cityName}`}
                message="The everyday scenarios work in any city."
                action={{ title: 'Go back', onPress: onBack }}
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}
