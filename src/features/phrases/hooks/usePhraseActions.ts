import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { RootParamList } from '../../../routes/types';
import type { PhraseActions } from '../components/PhraseRow';

/** The result is stable, so memoised rows do not re-render with their screen. */
export function usePhraseActions(): PhraseActions {
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>();
  return useMemo(
    () => ({
      onOpen: (phraseId, slotValues) =>
        navigation.navigate('PhraseDetail', { phraseId, slotValues }),
      onOpenCard: card => navigation.navigate('Card', card),
      onOpenMenu: languageCode => navigation.navigate('Words', { languageCode, topic: 'menu' }),
    }),
    [navigation],
  );
}
