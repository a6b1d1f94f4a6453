import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { formatCount } from '../../../utils/format';
import type { PhraseListItem } from '../phraseCollection';

interface SectionSheetProps {
  items: PhraseListItem[];
  /** `index` is the position of the section's header in `items`. */
  onSelect: (index: number) => void;
  onClose: () => void;
}

export function SectionSheet({ items, onSelect, onClose }: SectionSheetProps) {
  return (
    <Sheet title="Jump to" onClose={onClose}>
      {items.map(
        (item, index) =>
          item.type === 'section' && (
            <ListRow
              key={item.key}
              title={item.title}
              subtitle={formatCount(item.count, 'phrase')}
              onPress={() => {
                onSelect(index);
                onClose();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
