import type { Phrase, Response } from '../../domain/models';
import { dedupeBy, sortBy } from '../../utils/collections';
import { foldAccents } from '../../utils/foldAccents';

const QUESTION_COUNT = 10;
const OPTION_COUNT = 4;
/** Shorter meanings, such as "Of course" and "Certainly", are often synonyms with no shared word. */
const MIN_DISTRACTOR_WORD_COUNT = 4;
const MAX_SHARED_WORD_RATIO = 0.4;

/** Pleasantries that mean the same although they share no word. */
const COURTESY_PATTERN =
  /^(you’re welcome|not at all|(my|with|a) pleasure|no (problem|worries|trouble)|don’t (worry|mention)|(it|that)’s (all right|fine|nothing|ok)|never mind|of course|certainly|sure|gladly|go ahead|hello|good (morning|afternoon|evening|day)|welcome|goodbye|bye|see you|thank|same to you|you too|likewise)/i;

export interface Question {
  /** What the traveller said. */
  phrase: Phrase;
  /** The reply to recognise. Its meaning is the one correct option. */
  response: Response;
  options: string[];
}

/** Returns a number from 0 up to, but not including, 1. */
type Random = () => number;

function listWords(text: string): string[] {
  return foldAccents(text).match(/[a-z0-9'’]+/g) ?? [];
}

function isDistinctMeaning(first: string, second: string): boolean {
  const firstWords = new Set(listWords(first));
  const secondWords = new Set(listWords(second));
  const sharedCount = [...firstWords].filter(word => secondWords.has(word)).length;
  return sharedCount <= MAX_SHARED_WORD_RATIO * Math.min(firstWords.size, secondWords.size);
}

function isEquivalent(first: string, second: string): boolean {
  return first === second || (COURTESY_PATTERN.test(first) && COURTESY_PATTERN.test(second));
}

/** The other replies to the same phrase are the most plausible, then replies of similar length. */
function selectDistractors(answer: Response, responses: Response[], random: Random): string[] {
  const others = responses.filter(
    other => other.target !== answer.target && !isEquivalent(other.english, answer.english),
  );
  const siblings = others.filter(other => other.phraseId === answer.phraseId);
  const unrelated = others.filter(
    other =>
      listWords(other.english).length >= MIN_DISTRACTOR_WORD_COUNT &&
      isDistinctMeaning(other.english, answer.english),
  );
  const similarLengthFirst = sortBy(
    unrelated,
    other => Math.abs(other.english.length - answer.english.length) + random() * 20,
  );
  const meanings = [...siblings, ...similarLengthFirst].map(other => other.english);
  return [...new Set(meanings)].slice(0, OPTION_COUNT - 1);
}

/** Draws one round. Phrases of `preferredOwnerId`, a venue, are asked before its scenario's. */
export function createQuestions(
  phrases: Phrase[],
  responses: Response[],
  preferredOwnerId: string | undefined,
  random: Random,
): Question[] {
  const phrasesById = new Map(
    phrases.filter(phrase => phrase.speakerRole === 'traveller').map(phrase => [phrase.id, phrase]),
  );
  const exchanges = responses.flatMap(response => {
    const phrase = phrasesById.get(response.phraseId);
    return phrase ? [{ phrase, response }] : [];
  });
  const heardResponses = exchanges.map(({ response }) => response);
  const shuffled = sortBy(
    exchanges,
    ({ phrase }) => random() + (phrase.ownerId === preferredOwnerId ? 0 : 1),
  );

  return dedupeBy(shuffled, ({ phrase }) => phrase.id)
    .slice(0, QUESTION_COUNT)
    .map(({ phrase, response }) => ({
      phrase,
      response,
      options: sortBy(
        [response.english, ...selectDistractors(response, heardResponses, random)],
        random,
      ),
    }))
    .filter(question => question.options.length > 1);
}
