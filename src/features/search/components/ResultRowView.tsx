import { Badge } from '../../../components/ui/Badge';
import type { City, Venue, Word } from '../../../domain/models';
import type { Person } from '../../../domain/people';
import { type PhraseActions, PhraseRow } from '../../phrases/components/PhraseRow';
import { CityRow, VenueRow } from '../../practice/components/CatalogRows';
import { WordRow } from '../../words/components/WordRow';
import type { ResultRow } from '../searchPack';

export interface ResultActions extends PhraseActions {
  onOpenWord: (word: Word) => void;
  onOpenVenue: (venue: Venue) => void;
  onOpenCity: (city: City) => void;
}

interface ResultRowViewProps {
  row: ResultRow;
  people: Person[];
  actions: ResultActions;
}

export function ResultRowView({ row: { entry, slotValues }, people, actions }: ResultRowViewProps) {
  switch (entry.kind) {
    case 'line':
      return (
        <PhraseRow
          phrase={entry.line}
          slotValues={slotValues}
          badge={<Badge text={entry.line.ownerTitle} tone="neutral" />}
          actions={actions}
        />
      );
    case 'word':
      return <WordRow word={entry.word} people={people} onOpen={actions.onOpenWord} />;
    case 'venue':
      return <VenueRow venue={entry.venue} onOpen={actions.onOpenVenue} />;
    case 'city':
      return <CityRow city={entry.city} onOpen={actions.onOpenCity} />;
    case 'item':
      return null;
  }
}
