import Headphones from 'lucide-react-native/icons/headphones';
import Search from 'lucide-react-native/icons/search';
import { BackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Loadable } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { Stack } from '../../../components/ui/Stack';
import { LANGUAGES } from '../../../domain/languages';
import { getVenueTitle } from '../../../domain/venueTitle';
import { formatCount } from '../../../utils/format';
import { PlaceCard } from '../../scenarios/PlaceCard';
import { MissingVoiceNotice } from '../../speech/components/MissingVoiceNotice';
import { MissingContent } from '../components/MissingContent';
import { PhraseList, type PhraseListProps } from '../components/PhraseList';
import type { PhraseCollection } from '../phraseCollection';

interface PhraseListViewProps extends PhraseListProps {
  onListen: () => void;
  onOpenSearch: () => void;
  onBack: () => void;
}

function CollectionHeader({
  collection,
  onListen,
}: {
  collection: PhraseCollection;
  onListen: () => void;
}) {
  const { scenario, venue, venuePhrases, scenarioPhrases } = collection;
  return (
    <Stack>
      <PlaceCard
        scenario={scenario}
        venue={venue}
        subtitle={LANGUAGES[scenario.languageCode].name}
        caption={formatCount(venuePhrases.length + scenarioPhrases.length, 'phrase')}
        action={{
          icon: Headphones,
          title: 'Listen',
          label: 'Listening practice',
          onPress: onListen,
        }}
      />
      <MissingVoiceNotice code={scenario.languageCode} />
    </Stack>
  );
}

export function PhraseListView({
  onListen,
  onOpenSearch,
  onBack,
  ...listProps
}: PhraseListViewProps) {
  const { data } = listProps.collection;
  return (
    <Screen
      header={
        <BackHeader
          title={data?.venue ? getVenueTitle(data.venue) : (data?.scenario.title ?? 'Phrases')}
          onBack={onBack}
        >
          <IconButton icon={Search} label="Search" onPress={onOpenSearch} />
        </BackHeader>
      }
    >
      <Loadable state={listProps.collection}>
        {collection =>
          collection ? (
            <PhraseList
              {...listProps}
              header={<CollectionHeader collection={collection} onListen={onListen} />}
            />
          ) : (
            <MissingContent onBack={onBack} />
          )
        }
      </Loadable>
    </Screen>
  );
}
