import Accessibility from 'lucide-react-native/icons/accessibility';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { RowGroup } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { formatCount } from '../../../utils/format';
import type { CardSummary } from '../cardKinds';
import { useCardSummaries } from '../useCards';

const ARTWORK = {
  food: { icon: WheatOff, tone: 'danger' },
  health: { icon: HeartPulse, tone: 'success' },
  access: { icon: Accessibility, tone: 'primary' },
  address: { icon: House, tone: 'violet' },
} as const;

export function CardRow({
  card,
  onOpen,
}: {
  card: CardSummary;
  onOpen: (card: CardSummary) => void;
}) {
  return (
    <ListRow
      title={card.title}
      subtitle={card.subtitle}
      leading={<IconTile {...ARTWORK[card.kind]} />}
      onPress={() => onOpen(card)}
    />
  );
}

/** Leads to the screen that edits the cards. With `onOpenCard`, each card comes first. */
export function MyCardsRows(props: {
  onEdit: () => void;
  onOpenCard?: (card: CardSummary) => void;
}) {
  const { onEdit, onOpenCard } = props;
  const cards = useCardSummaries();
  return (
    <RowGroup>
      {onOpenCard &&
        cards.map(card => (
          <CardRow key={card.kind + card.personId} card={card} onOpen={onOpenCard} />
        ))}
      <ListRow
        title="My cards"
        subtitle={
          cards.length > 0
            ? `Edit ${formatCount(cards.length, 'card')}`
            : 'Allergies, health, access and your address'
        }
        leading={<IconTile icon={IdCard} tone="neutral" />}
        onPress={onEdit}
      />
    </RowGroup>
  );
}
