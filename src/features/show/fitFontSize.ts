export const LINE_HEIGHT_RATIO = 1.25;
export const MIN_FONT_SIZE = 18;

const MAX_FONT_SIZE = 52;
const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff\uff00-\uffef]/;
// Generous averages for a bold face, in em, so that the estimate errs towards a smaller size.
const FULL_WIDTH_EM = 1;
const PROPORTIONAL_EM = 0.6;

/** Japanese breaks between any two characters; other text breaks at spaces. */
function measureSegments(text: string): number[] {
  if (FULL_WIDTH_CHARACTER.test(text)) return [...text].map(() => FULL_WIDTH_EM);
  return text.split(' ').map(word => (word.length + 0.5) * PROPORTIONAL_EM);
}

function countLines(segmentWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const width of segmentWidths) {
    if (width > lineWidth) return Infinity;
    if (usedWidth + width > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    usedWidth += width;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `area` without splitting a word. */
export function fitFontSize(text: string, area: { width: number; height: number }): number {
  const segmentWidths = measureSegments(text);
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize--) {
    const lineCount = countLines(segmentWidths, area.width / fontSize);
    if (lineCount * fontSize * LINE_HEIGHT_RATIO <= area.height) return fontSize;
  }
  return MIN_FONT_SIZE;
}
