import BookA from 'lucide-react-native/icons/book-a';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';

export function MenuWordsRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      title="Read the menu"
      subtitle="What each dish is, and what it usually contains"
      leading={<IconTile icon={BookA} tone="violet" />}
      onPress={onPress}
    />
  );
}
