import { getSegmentPosition, type SegmentPosition } from '../../components/ui/Card';
import type { Word } from '../../domain/models';
import { isFood } from '../words/clashes';
import { NEAREST_TITLE, type ResultRow, type ResultSection } from './searchPack';

export type ResultItem = { key: string } & (
  | { type: 'title'; title: string }
  | { type: 'card'; word: Word }
  | { type: 'row'; row: ResultRow; position: SegmentPosition }
  | { type: 'more'; title: string; hiddenCount: number }
  | { type: 'caution' }
);

function listSectionItems(
  { title, rows, visibleCount }: ResultSection,
  isFirst: boolean,
  isExpanded: boolean,
): ResultItem[] {
  const firstEntry = rows[0]?.entry;
  const cardWord =
    isFirst && title !== NEAREST_TITLE && firstEntry?.kind === 'word' && firstEntry.word;
  const hiddenCount = isExpanded ? 0 : Math.max(0, rows.length - visibleCount);
  const shownRows = rows.slice(cardWord ? 1 : 0, rows.length - hiddenCount);
  const items: (ResultItem | false)[] = [
    { type: 'title', key: title, title },
    cardWord && { type: 'card', key: 'card', word: cardWord },
    ...shownRows.map((row, index) => ({
      type: 'row' as const,
      key: `${title} ${index}`,
      row,
      position: getSegmentPosition(index, shownRows.length),
    })),
    shownRows.some(({ entry }) => entry.kind === 'word' && isFood(entry.word)) && {
      type: 'caution',
      key: `${title} caution`,
    },
    hiddenCount > 0 && { type: 'more', key: `${title} more`, title, hiddenCount },
  ];
  return items.filter(item => item !== false);
}

/** A word that leads the results is shown in full, as a card. */
export function listResultItems(sections: ResultSection[], expandedTitles: string[]): ResultItem[] {
  return sections.flatMap((section, index) =>
    listSectionItems(section, index === 0, expandedTitles.includes(section.title)),
  );
}
