import { listCityVenues } from '../../../database/catalogRepository';
import { getVenueSource } from '../../../domain/phraseSource';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { contentKeys } from '../../../runtime/queryKeys';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { CityView } from './CityScreen.view';

export function CityScreen({ navigation, route }: RootScreenProps<'City'>) {
  const { cityId, cityName } = route.params;
  return (
    <CityView
      cityName={cityName}
      venues={useContentQuery(contentKeys.cityVenues(cityId), database =>
        listCityVenues(database, cityId),
      )}
      onOpenVenue={venue => navigation.navigate('PhraseList', getVenueSource(venue))}
      onBack={() => closeScreen(navigation)}
    />
  );
}
