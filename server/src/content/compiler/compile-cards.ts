import type { CardParts } from '../../domain/pack-cards.schema.js';
import { mapValues } from '../map-values.js';
import type { Lexicon } from '../pronunciation/lexicon.js';
import type { CardsFile } from '../schemas/cards.schema.js';
import { compileLine } from './compile-line.js';

export function compileCardParts(cards: CardsFile, lexicon: Lexicon): CardParts {
  return {
    healthTitle: compileLine(cards.healthTitle, lexicon),
    addressTitle: compileLine(cards.addressTitle, lexicon),
    precaution: compileLine(cards.precaution, lexicon),
    groups: mapValues(cards.groups, ({ title, statements }) => ({
      title: compileLine(title, lexicon),
      statements: mapValues(statements, statement => compileLine(statement, lexicon)),
    })),
    questions: mapValues(cards.questions, question => ({
      ...compileLine(question, lexicon),
      responses: question.responses.map(response => ({
        ...compileLine(response, lexicon),
        suitability: response.suitability,
      })),
    })),
    items: Object.entries(cards.items).map(([key, item]) => ({
      key,
      ...compileLine(item, lexicon),
      detail: item.detail && compileLine(item.detail, lexicon),
    })),
  };
}
