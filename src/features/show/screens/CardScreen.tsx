import { BackHeader } from '../../../components/ui/Header';
import { Loadable } from '../../../components/ui/Loadable';
import { Screen } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/Toast';
import { closeScreen } from '../../../routes/closeScreen';
import type { RootScreenProps } from '../../../routes/types';
import { useInstalledPack } from '../../../runtime/useInstalledPacks';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSetting } from '../../../runtime/useSettings';
import { getCardTitle } from '../../cards/cardKinds';
import { getCardShareText } from '../../cards/cardOutput';
import { useCard } from '../../cards/useCards';
import { MissingContent } from '../../phrases/components/MissingContent';
import { useAnswer } from '../useAnswer';
import { CardView } from './CardScreen.view';

export function CardScreen({ navigation, route }: RootScreenProps<'Card'>) {
  const { kind, personId, languageCode } = route.params;
  const { packManager, sharing } = useRuntime();
  const card = useCard(route.params);
  const pack = useInstalledPack(languageCode);
  const person = useSetting('people').find(({ id }) => id === personId);
  const [replyId, setReplyId] = useAnswer<string | null>(card.data, null);
  const close = () => closeScreen(navigation);

  if (!card.data || !pack) {
    return (
      <Screen header={<BackHeader title="Card" onBack={close} />}>
        <Loadable state={card}>{() => <MissingContent onBack={close} />}</Loadable>
      </Screen>
    );
  }

  const cardText = getCardShareText(card.data);
  const shareCard = () =>
    sharing
      .shareText(cardText)
      .catch(() => showToast({ tone: 'danger', message: 'This card couldn’t be shared' }));
  return (
    <CardView
      card={card.data}
      caption={getCardTitle(kind, person)}
      pack={pack}
      replyId={replyId}
      onSelect={setReplyId}
      onShare={() => void shareCard()}
      onUpdate={() => {
        void packManager.downloadPack(languageCode);
        navigation.navigate('Languages');
      }}
      onClose={close}
    />
  );
}
