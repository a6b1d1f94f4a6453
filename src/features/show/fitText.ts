export const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 18;

const MAX_FONT_SIZE = 52;
const JAPANESE_CHARACTER = /[\u3040-\u9fff]/;
/** Follows punctuation, and the kana that end a word. The prefixes お and ご join the next word. */
const JAPANESE_WORD_BOUNDARY =
  /(?<=[、。？！])|(?<=[ぁ-ん])(?<![おご])(?=[おご]?[^ぁ-んー、。？！])/;

// Generous averages for a bold face, in em, so that the estimate errs towards a smaller size.
const FULL_WIDTH_EM = 1;
const PROPORTIONAL_EM = 0.6;

/** A longer run is split too, since keeping it whole would make all the text small. */
const JAPANESE_RUN = /.{1,10}[、。？！]?/g;

function splitJapanese(text: string): string[] {
  return text.split(JAPANESE_WORD_BOUNDARY).flatMap(word => word.match(JAPANESE_RUN) ?? []);
}

/** Returns null when a segment is longer than a line. */
function wrapSegments(
  segments: string[],
  separator: string,
  maxLineLength: number,
): string[] | null {
  const lines: string[] = [];
  for (const segment of segments) {
    if (segment.length > maxLineLength) return null;
    const extendedLine = lines.length > 0 ? `${lines.at(-1)}${separator}${segment}` : null;
    if (extendedLine !== null && extendedLine.length <= maxLineLength)
      lines[lines.length - 1] = extendedLine;
    else lines.push(segment);
  }
  return lines;
}

/**
 * Finds the largest font size at which `text` fits `area` without splitting a word. The system
 * would break Japanese inside words, so Japanese text comes back with its line breaks.
 */
export function fitText(
  text: string,
  area: { width: number; height: number },
): { text: string; fontSize: number } {
  const isJapanese = JAPANESE_CHARACTER.test(text);
  const segments = isJapanese ? splitJapanese(text) : text.split(' ');
  const characterWidthEm = isJapanese ? FULL_WIDTH_EM : PROPORTIONAL_EM;

  for (let fontSize = MAX_FONT_SIZE; fontSize >= MIN_FONT_SIZE; fontSize--) {
    const lines = wrapSegments(
      segments,
      isJapanese ? '' : ' ',
      area.width / (fontSize * characterWidthEm),
    );
    if (lines && lines.length * fontSize * LINE_HEIGHT_RATIO <= area.height) {
      return { text: isJapanese ? lines.join('\n') : text, fontSize };
    }
  }
  return { text, fontSize: MIN_FONT_SIZE };
}
