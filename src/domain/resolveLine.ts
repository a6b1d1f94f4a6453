import type {
  Answer,
  LanguageCode,
  Line,
  Slot,
  SlotList,
  SlotValue,
  SlotValues,
  SpeakerGender,
  SpokenLine,
} from './models';

export interface TextPart {
  text: string;
  isSlot: boolean;
}

/** What the traveller reads, hears and shows. */
export interface ResolvedLine extends SpokenLine {
  english: string;
  targetParts: TextPart[];
  englishParts: TextPart[];
}

export interface LineContext {
  languageCode: LanguageCode;
  speakerGender: SpeakerGender | null;
  slotLists: SlotList[];
}

type TextField = keyof SpokenLine | 'english';
/** An item's texts. For typed text they are the carrier's, and contain `{text}`. */
type Filler = Record<TextField, string> & { typedText?: string };

const PLACEHOLDER = /\{([a-z_]+)\}/;
const SENTENCE_START = /(^|[.?!]\s)[¿¡“]*$/;

/** Turkish keeps the dot of its i, and Dutch writes IJ and Eén. */
function capitalize(text: string, languageCode: string): string {
  if (languageCode === 'tr' && text.startsWith('i')) return `İ${text.slice(1)}`;
  if (languageCode === 'nl' && text.startsWith('ij')) return `IJ${text.slice(2)}`;
  if (languageCode === 'nl' && text.startsWith('één')) return `Eén${text.slice(3)}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function selectForm(line: Line, speakerGender: SpeakerGender | null): Record<TextField, string> {
  const { target, pronunciation, audioText } =
    (speakerGender === 'feminine' && line.feminineForm) || line;
  return { target, pronunciation, audioText, english: line.english };
}

export function getSlotValue(slot: Slot, slotValues: SlotValues): SlotValue {
  return slotValues[slot.name] ?? slot.defaultValue;
}

function findFiller(slot: Slot, value: SlotValue, context: LineContext): Filler | undefined {
  const list = context.slotLists.find(({ id }) => id === slot.listId);
  const isTyped = typeof value !== 'string';
  const line = isTyped ? list?.typedTemplate : list?.items.find(item => item.value === value);
  const typedText = isTyped ? value.text : undefined;
  return line && { ...selectForm(line, context.speakerGender), typedText };
}

function fillText(
  template: string,
  field: TextField,
  fillers: Map<string, Filler>,
  languageCode: LanguageCode,
): TextPart[] {
  // Splitting on a capturing pattern leaves the slot names at the odd indexes.
  const pieces = template.split(PLACEHOLDER);
  const parts = pieces.map((piece, index): TextPart => {
    const filler = index % 2 === 1 ? fillers.get(piece) : undefined;
    if (!filler) return { text: piece, isSlot: false };

    const startsSentence =
      field !== 'pronunciation' && SENTENCE_START.test(pieces.slice(0, index).join(''));
    const text = startsSentence
      ? capitalize(filler[field], field === 'english' ? 'en' : languageCode)
      : filler[field];
    return { text: text.split('{text}').join(filler.typedText), isSlot: true };
  });
  return parts.filter(part => part.text !== '');
}

function joinParts(parts: TextPart[]): string {
  return parts.map(part => part.text).join('');
}

/**
 * Turns a phrase, reply or answer into the sentence for `slotValues` and the speaker's gender.
 * Returns null when `context.slotLists` lacks a value, so that no other detail is said in its place.
 */
export function resolveLine(
  line: Answer,
  slotValues: SlotValues,
  context: LineContext,
): ResolvedLine | null {
  const fillers = new Map<string, Filler>();
  for (const slot of line.slots ?? []) {
    const filler = findFiller(slot, getSlotValue(slot, slotValues), context);
    if (!filler) return null;
    fillers.set(slot.name, filler);
  }
  const template = selectForm(line.template ?? line, context.speakerGender);
  const fillField = (field: TextField) =>
    fillText(template[field], field, fillers, context.languageCode);
  const targetParts = fillField('target');
  const englishParts = fillField('english');
  return {
    target: joinParts(targetParts),
    pronunciation: joinParts(fillField('pronunciation')),
    audioText: joinParts(fillField('audioText')),
    english: joinParts(englishParts),
    targetParts,
    englishParts,
  };
}

/** Whether the sentence for `slotValues` depends on the speaker's gender. */
export function isGendered(line: Answer, slotValues: SlotValues, context: LineContext): boolean {
  const getTarget = (speakerGender: SpeakerGender) =>
    resolveLine(line, slotValues, { ...context, speakerGender })?.target;
  return getTarget('masculine') !== getTarget('feminine');
}
