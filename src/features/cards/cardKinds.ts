import type { CardKind, CardReference, Scenario } from '../../domain/models';
import type { CardEntry, CardGroupKey, Person, Relation } from '../../domain/people';

/** The groups of each personal card, the most dangerous first. */
export const CARD_GROUPS = {
  food: ['allergy', 'coeliac', 'intolerance', 'diet'],
  health: ['medicineAllergy', 'condition', 'medicine'],
  access: ['access'],
} satisfies Record<string, CardGroupKey[]>;

export const GROUP_TITLES: Record<CardGroupKey, string> = {
  allergy: 'Severe allergy',
  coeliac: 'Coeliac disease',
  intolerance: 'Intolerance',
  diet: 'Diet',
  medicineAllergy: 'Allergy to medicines',
  condition: 'Conditions',
  medicine: 'Medicines taken',
  access: 'Access needs',
};

export const RELATION_TITLES: Record<Relation, string> = {
  self: 'Me',
  son: 'My son',
  daughter: 'My daughter',
  malePartner: 'My partner (he)',
  femalePartner: 'My partner (she)',
};

export interface CardSummary extends Omit<CardReference, 'languageCode'> {
  title: string;
  subtitle: string;
}

export function getPersonName({ name, relation }: Person): string {
  return name.trim() || RELATION_TITLES[relation];
}

export function listEntries(person: Person, kind: keyof typeof CARD_GROUPS): CardEntry[] {
  return CARD_GROUPS[kind].flatMap(group => person.entries.filter(entry => entry.group === group));
}

export function getCardTitle(kind: CardKind, person?: Person): string {
  const isOwn = !person || person.relation === 'self';
  return `${isOwn ? 'My' : `${getPersonName(person).replace(/ \(s?he\)$/, '')}’s`} ${kind} card`;
}

/** Lists the cards that have something on them. */
export function listCardSummaries(people: Person[], address: string): CardSummary[] {
  const personalCards = people.flatMap(person =>
    (['food', 'health', 'access'] as const).map(kind => ({
      kind,
      personId: person.id,
      title: getCardTitle(kind, person),
      subtitle: listEntries(person, kind)
        .map(({ group, label }) => (group === 'coeliac' ? GROUP_TITLES.coeliac : label))
        .join(', '),
    })),
  );
  const addressCard = {
    kind: 'address',
    title: getCardTitle('address'),
    subtitle: address,
  } as const;
  return [...personalCards, addressCard].filter(card => card.subtitle !== '');
}

export function appliesIn({ servesFood, cardKinds = [] }: Scenario, kind: CardKind): boolean {
  return kind === 'food' ? servesFood === true : cardKinds.includes(kind);
}
