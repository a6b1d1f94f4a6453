import { useIsFocused } from '@react-navigation/native';
import type { TabScreenProps } from '../../../routes/types';
import {
  useFavouriteActions,
  useFavourites,
  useWithdrawnFavourites,
} from '../../phrases/hooks/useFavourites';
import { usePhraseActions } from '../../phrases/hooks/usePhraseActions';
import { FavouritesView } from './FavouritesScreen.view';

export function FavouritesScreen({ navigation }: TabScreenProps<'Favourites'>) {
  const { removeWithUndo, dismissWithdrawn } = useFavouriteActions();
  return (
    <FavouritesView
      favourites={useFavourites(useIsFocused())}
      withdrawnFavourites={useWithdrawnFavourites()}
      actions={usePhraseActions()}
      onRemove={removeWithUndo}
      onDismissWithdrawn={dismissWithdrawn}
      onBrowse={() => navigation.navigate('Practice')}
    />
  );
}
