import { stemmer } from 'stemmer';
import type { Word } from '../../domain/models';
import {
  type CardEntry,
  DIET_LABELS,
  listAvoidedIngredients,
  type Person,
} from '../../domain/people';
import { foldAccents } from '../../utils/foldAccents';
import { formatList } from '../../utils/format';
import { getPersonName, listEntries } from '../cards/cardKinds';
import { formatKey } from './formatKey';

const ABSENT_FOOD = /\b\w+-free\b|\b(without|no) \w+/g;

export interface Clash {
  person: Person;
  /** Keys of the word's `usualIngredients`, and labels of the card's foods that its text mentions. */
  ingredients: string[];
}

export function isFood({ topic, category }: Word): boolean {
  return topic === 'menu' || category === 'food' || category === 'drink';
}

function stemWords(text: string): string {
  const words =
    foldAccents(text)
      .replace(ABSENT_FOOD, '')
      .match(/[a-z]+/g) ?? [];
  return ` ${words.map(stemmer).join(' ')} `;
}

function listClashingIngredients(word: Word, { key, label }: CardEntry): string[] {
  const avoidedIngredients = key === null ? [] : listAvoidedIngredients(key);
  const ingredients = avoidedIngredients.filter(other => word.usualIngredients?.includes(other));
  if (ingredients.length > 0 || (key !== null && key in DIET_LABELS)) return ingredients;

  const text = stemWords(`${word.english}. ${word.description ?? ''}`);
  const names = [label, key ?? label].map(stemWords).filter(name => name.trim() !== '');
  return names.some(name => text.includes(name)) ? [label.toLowerCase()] : [];
}

/** An empty result does not mean that the food is safe. */
export function listClashes(word: Word, people: Person[]): Clash[] {
  if (!isFood(word)) return [];
  return people.flatMap(person => {
    const ingredients = listEntries(person, 'food').flatMap(entry =>
      listClashingIngredients(word, entry),
    );
    return ingredients.length > 0 ? { person, ingredients: [...new Set(ingredients)] } : [];
  });
}

export function describeClash({ person, ingredients }: Clash): string {
  const subject = person.relation === 'self' ? 'You avoid' : `${getPersonName(person)} avoids`;
  return `${subject} ${formatList(ingredients.map(formatKey)).toLowerCase()}.`;
}
