import type { Question } from './questions';

export interface Round {
  /** The current question comes first. Empty when the round is complete. */
  queue: Question[];
  questionCount: number;
  /** The option chosen for the current question. */
  answer: string | null;
  missedQuestions: Question[];
}

export function startRound(questions: Question[]): Round {
  return { queue: questions, questionCount: questions.length, answer: null, missedQuestions: [] };
}

export function answerQuestion(round: Round, answer: string): Round {
  return round.answer === null ? { ...round, answer } : round;
}

/** Moves past the answered question. A missed one returns at the end of the queue. */
export function advanceRound(round: Round): Round {
  const [question, ...laterQuestions] = round.queue;
  if (!question || round.answer === null) return round;
  if (round.answer === question.response.english)
    return { ...round, queue: laterQuestions, answer: null };
  return {
    ...round,
    queue: [...laterQuestions, question],
    answer: null,
    missedQuestions: [...new Set([...round.missedQuestions, question])],
  };
}
