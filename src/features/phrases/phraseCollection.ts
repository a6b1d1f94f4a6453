import { getSegmentPosition, type SegmentPosition } from '../../components/ui/Card';
import type { DietaryRestriction, Phrase, Scenario, Venue } from '../../domain/models';
import { groupBy } from '../../utils/collections';

/** More would push the venue's own phrases too far down. */
const MAX_PHRASES_PER_RESTRICTION = 2;

/** Everything that one phrase list shows. */
export interface PhraseCollection {
  scenario: Scenario;
  venue: Venue | null;
  venuePhrases: Phrase[];
  scenarioPhrases: Phrase[];
  /** The language's allergy and diet phrases. Empty where the scenario serves no food. */
  dietaryPhrases: Phrase[];
}

export type PhraseListItem = { key: string } & (
  | { type: 'note'; title: string; text: string }
  | { type: 'section'; title: string; count: number }
  | ({ type: 'phrase'; phrase: Phrase; canShow: boolean } & SegmentPosition)
);

function createNoteItems(title: string, text: string | null | undefined): PhraseListItem[] {
  return text ? [{ type: 'note', key: `note:${title}`, title, text }] : [];
}

function createSectionItems(title: string, phrases: Phrase[], canShow = false): PhraseListItem[] {
  if (phrases.length === 0) return [];
  return [
    { type: 'section', key: `section:${title}`, title, count: phrases.length },
    ...phrases.map((phrase, index): PhraseListItem => ({
      type: 'phrase',
      key: phrase.id,
      phrase,
      canShow,
      ...getSegmentPosition(index, phrases.length),
    })),
  ];
}

export function createPhraseListItems(
  collection: PhraseCollection,
  restrictions: DietaryRestriction[],
): PhraseListItem[] {
  const { scenario, venue, venuePhrases, scenarioPhrases, dietaryPhrases } = collection;
  const restrictionPhrases = restrictions.flatMap(restriction => {
    const isRelevant = (phrase: Phrase) => phrase.dietaryRestriction === restriction;
    return [
      ...dietaryPhrases.filter(isRelevant).slice(0, MAX_PHRASES_PER_RESTRICTION),
      ...venuePhrases.filter(isRelevant),
    ];
  });
  const isUnlisted = (phrase: Phrase) => !restrictionPhrases.includes(phrase);
  const sections = groupBy(
    scenarioPhrases.filter(isUnlisted),
    phrase => phrase.section ?? scenario.title,
  );
  return [
    ...createNoteItems('Good to know', venue ? venue.note : scenario.note),
    ...createSectionItems('Your needs', restrictionPhrases, true),
    ...createSectionItems(`At ${venue?.name}`, venuePhrases.filter(isUnlisted)),
    ...createNoteItems(`${scenario.title} customs`, venue && scenario.note),
    ...[...sections].flatMap(([title, phrases]) => createSectionItems(title, phrases)),
  ];
}

/** Returns the header and rows of the section named `title`, or all `items` if there is none. */
export function selectSection(items: PhraseListItem[], title: string | null): PhraseListItem[] {
  const index = items.findIndex(item => item.type === 'section' && item.title === title);
  const header = items[index];
  return header?.type === 'section' ? items.slice(index, index + 1 + header.count) : items;
}
