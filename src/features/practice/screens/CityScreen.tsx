import { listCityVenues } from '../../../database/placeRepository';
import { closeScreen } from '../../../navigation/closeScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { getVenueSource } from '../../phrases/phraseSource';
import { CityView } from './CityScreen.view';

export function CityScreen({ navigation, route }: RootScreenProps<'City'>) {
  const { cityId, cityName } = route.params;
  return (
    <CityView
      cityName={cityName}
      venues={useContentQuery(['cityVenues', cityId], database => listCityVenues(database, cityId))}
      onOpenVenue={venue => navigation.navigate('PhraseList', getVenueSource(venue))}
      onBack={() => closeScreen(navigation)}
    />
  );
}
