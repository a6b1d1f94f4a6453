import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { RootHeader } from '../../../components/ui/Header';
import { Loadable, type LoadState } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { SectionedList } from '../../../components/ui/SectionedList';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { WithdrawnFavourite } from '../../../database/favouriteRepository';
import { getFavouriteKey } from '../../../domain/favourites';
import { LANGUAGE_CODES, LANGUAGES } from '../../../domain/languages';
import type { Favourite } from '../../../domain/models';
import { spacing } from '../../../theme/tokens';
import { groupBy } from '../../../utils/collections';
import type { PhraseActions } from '../../phrases/components/PhraseRow';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { useMissingVoiceCodes } from '../../speech/useSpeech';
import { FavouriteRow } from '../components/FavouriteRow';
import { WithdrawnNotice } from '../components/WithdrawnNotice';

interface FavouritesViewProps {
  favourites: LoadState<Favourite[]>;
  withdrawnFavourites: WithdrawnFavourite[];
  actions: PhraseActions;
  onRemove: (favourite: Favourite) => void;
  onDismissWithdrawn: () => void;
  onBrowse: () => void;
}

function groupByLanguage(favourites: Favourite[]) {
  const groups = groupBy(favourites, ({ phrase }) => phrase.languageCode);
  return LANGUAGE_CODES.map(code => ({
    title: `${LANGUAGES[code].flag} ${LANGUAGES[code].name}`,
    rows: groups.get(code) ?? [],
  }));
}

export function FavouritesView({
  favourites,
  withdrawnFavourites,
  actions,
  onRemove,
  onDismissWithdrawn,
  onBrowse,
}: FavouritesViewProps) {
  const codes = new Set(favourites.data?.map(({ phrase }) => phrase.languageCode));
  const missingVoiceCodes = useMissingVoiceCodes([...codes]);
  const hasNotice = withdrawnFavourites.length > 0 || missingVoiceCodes.length > 0;
  return (
    <Screen header={<RootHeader title="Favourites" />}>
      <Loadable state={favourites}>
        {data => (
          <SectionedList
            sections={groupByLanguage(data)}
            getRowKey={getFavouriteKey}
            // The key keeps a recycled row from inheriting another favourite's swipe.
            renderRow={favourite => (
              <FavouriteRow
                key={getFavouriteKey(favourite)}
                favourite={favourite}
                actions={actions}
                onRemove={onRemove}
              />
            )}
            header={
              hasNotice && (
                <Stack gap="s">
                  {withdrawnFavourites.length > 0 && (
                    <WithdrawnNotice
                      favourites={withdrawnFavourites}
                      onDismiss={onDismissWithdrawn}
                    />
                  )}
                  {missingVoiceCodes.map(code => (
                    <MissingVoiceNotice
                      key={code}
                      code={code}
                      title={`No ${LANGUAGES[code].name} sound`}
                    />
                  ))}
                </Stack>
              )
            }
            footer={
              <Text variant="small" color="textSecondary" style={styles.hint}>
                Swipe a phrase to the left to remove it.
              </Text>
            }
            emptyState={
              <EmptyState
                icon={Star}
                tone="warning"
                title="Star phrases to keep them here"
                message="Open any phrase and tap the star. Favourites can also fill your lock screen widget."
                action={{ title: 'Browse phrases', onPress: onBrowse }}
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.l, textAlign: 'center' } });
