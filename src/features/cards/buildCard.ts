import type { CardKind, CardParts, Line, Word } from '../../domain/models';
import type { CardEntry, CardGroupKey, Person } from '../../domain/people';
import { type LineContext, resolveLine } from '../../domain/resolveLine';
import { CARD_GROUPS, GROUP_TITLES, listEntries } from './cardKinds';

export interface CardText {
  /** Null when the installed pack has no words for it. */
  target: string | null;
  audioText: string;
  english: string;
}

export interface CardSection {
  group: CardGroupKey;
  title: CardText;
  statement?: CardText;
  items: (CardText & { detail?: CardText })[];
}

export interface Card {
  kind: CardKind;
  /** A food or access card starts with the title of its first section instead. */
  title?: CardText;
  sections: CardSection[];
  closingTexts: CardText[];
  address?: string;
  responses: CardParts['questions']['allergy']['responses'];
  /** The card names an allergy or coeliac disease. */
  isSevere: boolean;
  /** A statement has a feminine form. */
  dependsOnGender: boolean;
  /** False for a pack of schema 1, whose cards are wholly in English. */
  hasParts: boolean;
  /** The entries that the card shows in English only. */
  untranslatedEntries: CardEntry[];
}

export interface CardContext extends LineContext {
  /** Null for a pack of schema 1. */
  parts: CardParts | null;
  vocabulary: Word[];
}

function createText(line: Line | undefined, english: string, context: CardContext): CardText {
  return (line && resolveLine(line, {}, context)) ?? { target: null, audioText: english, english };
}

function createOptionalText(line: Line | undefined, context: CardContext): CardText | undefined {
  return line && createText(line, line.english, context);
}

function findItem({ key }: CardEntry, { parts, vocabulary }: CardContext) {
  const item = parts?.items.find(candidate => candidate.key === key);
  return { line: item ?? vocabulary.find(word => word.key === key), detail: item?.detail };
}

function createSection(group: CardGroupKey, person: Person, context: CardContext): CardSection {
  const { title, statements } = context.parts?.groups[group] ?? {};
  return {
    group,
    title: createText(title, GROUP_TITLES[group], context),
    statement: createOptionalText(statements?.[person.relation], context),
    items: person.entries
      .filter(entry => entry.group === group)
      .map(entry => {
        const { line, detail } = findItem(entry, context);
        return {
          ...createText(line, entry.label, context),
          detail: createOptionalText(detail, context),
        };
      }),
  };
}

export function buildPersonalCard(
  kind: keyof typeof CARD_GROUPS,
  person: Person,
  context: CardContext,
): Card {
  const { parts } = context;
  const sections = CARD_GROUPS[kind]
    .map(group => createSection(group, person, context))
    .filter(section => section.items.length > 0);
  const isSevere = sections.some(({ group }) => group === 'allergy' || group === 'coeliac');
  const foodQuestionKey = isSevere ? 'allergy' : 'diet';
  const question = parts?.questions[kind === 'food' ? foodQuestionKey : kind];
  return {
    kind,
    title: kind === 'health' ? createOptionalText(parts?.healthTitle, context) : undefined,
    sections,
    closingTexts: [isSevere ? parts?.precaution : undefined, question].flatMap(
      line => createOptionalText(line, context) ?? [],
    ),
    responses: question?.responses ?? [],
    isSevere,
    dependsOnGender: sections.some(
      ({ group }) => parts?.groups[group].statements[person.relation].feminineForm,
    ),
    hasParts: parts !== null,
    untranslatedEntries: listEntries(person, kind).filter(entry => !findItem(entry, context).line),
  };
}

export function buildAddressCard(address: string, context: CardContext): Card {
  const question = context.parts?.questions.address;
  return {
    kind: 'address',
    title: createText(context.parts?.addressTitle, 'Address', context),
    sections: [],
    closingTexts: [createText(question, 'Please take me to this address.', context)],
    address,
    responses: question?.responses ?? [],
    isSevere: false,
    dependsOnGender: false,
    hasParts: context.parts !== null,
    untranslatedEntries: [],
  };
}
