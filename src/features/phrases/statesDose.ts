const DOSE_PATTERNS = [
  /\b(times|once|twice|take one) (a day|daily)\b/i,
  /\bevery \w+ hours\b/i,
  /\b(one|two|three|four|half a) (of these )?(tablet|pill|capsule|drop|sachet|puff)s?\b/i,
  /^one in the morning\b.*\bone\b/i,
  /^((just|only) once|twice|three times)(\.$|, (morning|after meals|at bedtime))/i,
];

/** Finds a sample dose by its English, because a pack of schema 1 does not mark dose questions. */
export function statesDose({ english }: { english: string }): boolean {
  return DOSE_PATTERNS.some(pattern => pattern.test(english));
}
