import { holdsInCountry } from '../../domain/countries';
import type { Phrase, Response } from '../../domain/models';
import { dedupeBy, sortBy } from '../../utils/collections';
import { statesDose } from '../phrases/statesDose';
import { isDistinctMeaning, isOppositeMeaning, type Meaning, parseMeaning } from './meanings';

const QUESTION_COUNT = 10;
const OPTION_COUNT = 4;

export interface Question {
  id: string;
  /** What the traveller said. */
  phrase: Phrase;
  /** The reply to recognise. Its meaning is the one correct option. */
  response: Response;
  options: string[];
}

interface Exchange extends Pick<Question, 'phrase' | 'response'> {
  meaning: Meaning;
}

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** Lists the replies that a traveller can hear in `countryCode`. A sample dose is never drilled. */
export function listExchanges(
  phrases: Phrase[],
  responses: Response[],
  countryCode: string | null,
): Exchange[] {
  const phrasesById = new Map(phrases.map(phrase => [phrase.id, phrase]));
  return responses.flatMap(response => {
    const phrase = phrasesById.get(response.phraseId);
    if (phrase?.speakerRole !== 'traveller') return [];
    if (phrase.answerInput === 'dose' || statesDose(response)) return [];
    if (![phrase, response].every(line => holdsInCountry(line, countryCode))) return [];
    return { phrase, response, meaning: parseMeaning(response.english) };
  });
}

/** The other replies to the same phrase are the most plausible, then replies of similar length. */
function selectDistractors(answer: Exchange, exchanges: Exchange[], random: Random): string[] {
  const { english, target } = answer.response;
  const isSibling = (other: Exchange) => other.phrase.id === answer.phrase.id;
  const candidates = exchanges.filter(
    other =>
      other.response.target !== target &&
      (isDistinctMeaning(other.meaning, answer.meaning) ||
        (isSibling(other) && isOppositeMeaning(other.meaning, answer.meaning))),
  );
  const meanings = sortBy(candidates, other =>
    isSibling(other)
      ? -1
      : Math.abs(other.response.english.length - english.length) + random() * 20,
  ).map(other => other.response.english);
  return [...new Set(meanings)].slice(0, OPTION_COUNT - 1);
}

/** Draws at most one question for each phrase, in random order. */
export function createQuestions(exchanges: Exchange[], random: Random): Question[] {
  const questions = sortBy(exchanges, random).flatMap(exchange => {
    const { phrase, response } = exchange;
    const distractors = selectDistractors(exchange, exchanges, random);
    if (distractors.length === 0) return [];
    const options = sortBy([response.english, ...distractors], random);
    return { id: response.id, phrase, response, options };
  });
  return dedupeBy(questions, ({ phrase }) => phrase.id);
}

/** Selects one round. The phrases of `venueId` are asked before its scenario's. */
export function selectRoundQuestions(questions: Question[], venueId?: string): Question[] {
  const venueFirst = sortBy(questions, ({ phrase }) => (phrase.ownerId === venueId ? 0 : 1));
  return venueFirst.slice(0, QUESTION_COUNT);
}

/** Moves every option to another index, so that a repeat cannot be answered by position. */
export function rotateOptions(question: Question, random: Random = Math.random): Question {
  const { options } = question;
  const offset = 1 + Math.floor(random() * (options.length - 1));
  return { ...question, options: [...options.slice(offset), ...options.slice(0, offset)] };
}
