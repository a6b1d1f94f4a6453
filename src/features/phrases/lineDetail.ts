import { holdsInCountry } from '../../domain/countries';
import type {
  Answer,
  InstalledPack,
  LineReference,
  PhraseDetail,
  SlotList,
  SlotValues,
} from '../../domain/models';
import {
  isGendered,
  type LineContext,
  type ResolvedLine,
  resolveLine,
} from '../../domain/resolveLine';
import type { PlayableLine } from '../../store/player';
import { keepListedValues } from '../fillIns/slotChoices';

/** A phrase, or one of the traveller's answers under it, ready to read, play and show. */
export interface LineDetail extends PhraseDetail {
  pack: InstalledPack;
  source: Answer;
  line: ResolvedLine;
  playableLine: PlayableLine;
  slotLists: SlotList[];
  slotValues: SlotValues;
  /** True when an update removed a value of the reference, whose slot now has its default. */
  hasUnlistedValue: boolean;
  dependsOnGender: boolean;
  /** Show's pad. An answer has none. */
  answerInput: PhraseDetail['phrase']['answerInput'];
  /** What staff said, when `source` is an answer. An answer has no `responses` of its own. */
  question: Answer | null;
}

function findSource({ phrase, responses }: PhraseDetail, { answerPath }: LineReference) {
  if (!answerPath) return { source: phrase, question: null };
  const response = responses.find(({ id }) => id === answerPath.responseId);
  return answerPath.answerIndex === undefined
    ? { source: response, question: phrase }
    : { source: response?.answers?.[answerPath.answerIndex], question: response ?? null };
}

/** Returns null when the installed pack no longer has the line. */
export function createLineDetail(
  detail: PhraseDetail,
  reference: LineReference,
  context: LineContext & { pack: InstalledPack; countryCode: string | null },
): LineDetail | null {
  const { source, question } = findSource(detail, reference);
  if (!source) return null;

  const { slotValues: requestedValues = {} } = reference;
  const slotValues = keepListedValues(source, requestedValues, context.slotLists);
  const line = resolveLine(source, slotValues, context);
  if (!line) return null;

  const localResponses = detail.responses.filter(item => holdsInCountry(item, context.countryCode));
  const responses = question ? [] : localResponses;
  const { id: phraseId, languageCode, speakerRole } = detail.phrase;
  return {
    ...detail,
    responses,
    pack: context.pack,
    source,
    line,
    playableLine: { id: line.target, phraseId, languageCode, audioText: line.audioText },
    slotLists: context.slotLists,
    slotValues,
    hasUnlistedValue: (source.slots ?? []).some(
      ({ name }) => name in requestedValues && !(name in slotValues),
    ),
    dependsOnGender:
      isGendered(source, slotValues, context) ||
      (speakerRole === 'staff' && responses.some(response => response.feminineForm)),
    answerInput: question ? undefined : detail.phrase.answerInput,
    question,
  };
}
