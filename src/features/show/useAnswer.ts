import { useState } from 'react';

/**
 * The other person's answer holds only for the `question` that it was given to. A pack update, the
 * speaker's gender or the country can change that while the screen is open.
 */
export function useAnswer<Answer>(question: unknown, initialAnswer: Answer) {
  const questionKey = JSON.stringify(question);
  const [stored, setStored] = useState({ questionKey, answer: initialAnswer });
  return [
    stored.questionKey === questionKey ? stored.answer : initialAnswer,
    (answer: Answer) => setStored({ questionKey, answer }),
  ] as const;
}
