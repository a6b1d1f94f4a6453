import type { Pack } from '../../domain/pack.schema.js';
import type { Lexicon } from '../pronunciation/lexicon.js';
import { listSlotItems } from '../source/list-slot-items.js';
import { listWords, type SourceWord } from '../source/list-words.js';
import type { LanguageSource } from '../source/load-source.js';
import { compileLine, compileSpokenLine } from './compile-line.js';
import { capitalize } from './fill-template.js';

export function compileWordsAndLists(
  source: LanguageSource,
  lexicon: Lexicon,
): Pick<Pack, 'words' | 'slotLists'> {
  const words = listWords(source);
  const getWordId = ({ topic, key }: SourceWord) => `${source.code}.${topic}.${key}`;
  return {
    words: words.map(word => ({
      id: getWordId(word),
      ...word,
      ...compileSpokenLine(word, lexicon),
    })),
    slotLists: source.lists.map(({ key, data: list }) => ({
      id: `${source.code}.${key}`,
      label: list.label,
      picker: list.picker,
      items: listSlotItems(list, words).map(item => ({
        value: item.value,
        label:
          item.label ?? (/^[\d:]+$/.test(item.value) ? item.value : capitalize(item.english, 'en')),
        ...compileLine(item, lexicon),
        wordId: item.word && getWordId(item.word),
      })),
      typedTemplate: list.typed && compileLine(list.typed, lexicon),
    })),
  };
}
