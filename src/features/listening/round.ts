import { dedupeBy } from '../../utils/collections';

export interface RoundAnswer {
  value: string;
  isCorrect: boolean;
}

/** A queue of questions in which a missed one returns until it is answered correctly. */
export interface Round<Question> {
  /** The current question comes first. Empty when the round is complete. */
  queue: Question[];
  questionCount: number;
  /** Increases with every question shown, repeats included. */
  turnIndex: number;
  /** The answer to the current question. */
  answer: RoundAnswer | null;
  missedQuestions: Question[];
}

export function startRound<Question>(questions: Question[]): Round<Question> {
  const questionCount = questions.length;
  return { queue: questions, questionCount, turnIndex: 0, answer: null, missedQuestions: [] };
}

export function answerQuestion<Question>(
  round: Round<Question>,
  answer: RoundAnswer,
): Round<Question> {
  return round.answer === null ? { ...round, answer } : round;
}

/** Moves past the answered question. A missed one is queued again, through `prepareRepeat`. */
export function advanceRound<Question extends { id: string }>(
  round: Round<Question>,
  prepareRepeat: (question: Question) => Question = question => question,
): Round<Question> {
  const [question, ...queue] = round.queue;
  if (!question || round.answer === null) return round;
  const nextRound = { ...round, queue, turnIndex: round.turnIndex + 1, answer: null };
  if (round.answer.isCorrect) return nextRound;
  return {
    ...nextRound,
    queue: [...queue, prepareRepeat(question)],
    missedQuestions: dedupeBy([...round.missedQuestions, question], ({ id }) => id),
  };
}
