import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { formatCount } from '../../../utils/format';
import type { PhraseListItem } from '../phraseCollection';

interface SectionSheetProps {
  items: PhraseListItem[];
  /** Null selects every section. */
  selectedTitle: string | null;
  onSelect: (title: string | null) => void;
  onClose: () => void;
}

export function SectionSheet({ items, selectedTitle, onSelect, onClose }: SectionSheetProps) {
  const createRowProps = (title: string | null) => ({
    selection: { role: 'radio' as const, isChecked: title === selectedTitle },
    onPress: () => {
      onSelect(title);
      onClose();
    },
  });
  return (
    <Sheet title="Sections" onClose={onClose}>
      <ListRow title="All phrases" {...createRowProps(null)} />
      {items
        .filter(item => item.type === 'section')
        .map(({ title, count }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={formatCount(count, 'phrase')}
            {...createRowProps(title)}
          />
        ))}
    </Sheet>
  );
}
