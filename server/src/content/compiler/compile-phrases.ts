import type { Answer, SlotList } from '../../domain/pack-line.schema.js';
import type { Pack } from '../../domain/pack.schema.js';
import type { Lexicon } from '../pronunciation/lexicon.js';
import type { SourceFillInLine } from '../schemas/line.schema.js';
import { listPhrases } from '../source/list-phrases.js';
import type { LanguageSource } from '../source/load-source.js';
import { compileLine } from './compile-line.js';
import { fillTemplate } from './fill-template.js';

export function compilePhrases(
  source: LanguageSource,
  lexicon: Lexicon,
  slotLists: SlotList[],
): Pick<Pack, 'phrases' | 'responses'> {
  function compileFillInLine(line: SourceFillInLine): Answer {
    const template = compileLine(line, lexicon);
    if (!line.slots) return template;

    const slots = Object.entries(line.slots).map(([name, { listKey, defaultValue }]) => ({
      name,
      listId: `${source.code}.${listKey}`,
      defaultValue:
        defaultValue ?? source.lists.find(({ key }) => key === listKey)?.data.default ?? '',
    }));
    const getDefaultItem = (slotName: string) => {
      const slot = slots.find(({ name }) => name === slotName);
      const list = slotLists.find(({ id }) => id === slot?.listId);
      const item = list?.items.find(({ value }) => value === slot?.defaultValue);
      if (!item) throw new Error(`Slot "${slotName}" of "${line.target}" has no default item.`);
      return item;
    };
    return { ...fillTemplate(template, getDefaultItem, source.code), slots, template };
  }

  const items = listPhrases(source);
  return {
    phrases: items.map(({ id, ownerType, ownerId, section, sortOrder, phrase }) => ({
      id,
      languageCode: source.code,
      ownerType,
      ownerId,
      ...compileFillInLine(phrase),
      sortOrder,
      section,
      speakerRole: phrase.speakerRole,
      dietaryRestriction: phrase.dietaryRestriction,
      intent: phrase.intent,
      keywords: phrase.keywords,
      isKeyPhrase: phrase.isKeyPhrase,
      isSmallTalk: phrase.isSmallTalk,
      isWidgetEligible: phrase.isWidgetEligible,
      answerInput: phrase.answerInput,
      countryCodes: phrase.countryCodes,
    })),
    responses: items.flatMap(({ id, phrase }) =>
      phrase.responses.map((response, sortOrder) => {
        const { english, ...line } = compileFillInLine(response);
        return {
          id: `${id}:${sortOrder}`,
          phraseId: id,
          ...line,
          meaning: english,
          sortOrder,
          suitability: response.suitability,
          answers: response.answers?.map(compileFillInLine),
          countryCodes: response.countryCodes,
        };
      }),
    ),
  };
}
