import type { Line, SpokenLine } from '../../domain/pack-line.schema.js';
import type { Lexicon } from '../pronunciation/lexicon.js';
import type { SourceLine, SourceSpokenLine } from '../schemas/line.schema.js';

/** French spaces its high punctuation; a no-break space keeps the mark on the word's line. */
function attachPunctuation(target: string): string {
  return target.replace(/ (?=[?!:;»])|(?<=«) /g, '\u00a0');
}

export function compileSpokenLine(line: SourceSpokenLine, lexicon: Lexicon): SpokenLine {
  return {
    target: attachPunctuation(line.target),
    pronunciation: line.pronunciation ?? lexicon.composePronunciation(line.target).pronunciation,
    audioText: attachPunctuation(line.audioText ?? line.target),
  };
}

export function compileLine(line: SourceLine, lexicon: Lexicon): Line {
  return {
    ...compileSpokenLine(line, lexicon),
    english: line.english,
    feminineForm: line.feminineForm && compileSpokenLine(line.feminineForm, lexicon),
  };
}
