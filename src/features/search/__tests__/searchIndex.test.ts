import fc from 'fast-check';
import { createSearchIndex, searchContent } from '../searchIndex';

function createLine(target, fields) {
  return {
    id: target,
    target,
    audioText: target,
    pronunciation: '',
    meaning: '',
    feminineForm: null,
    ...fields,
  };
}

function findTargets(code, lines, query) {
  return searchContent(createSearchIndex(code, { lines, venues: [], cities: [] }), query).lines.map(
    line => line.target,
  );
}

const SPICY = createLine('辛いラーメンをどうぞ', {
  audioText: 'からいラーメンをどうぞ',
  pronunciation: 'karai rāmen o dōzo',
});
const STATION = createLine('駅はどこですか', { pronunciation: 'eki wa doko desu ka' });

test.each([
  ['accents', 'fr', createLine('Un café crème'), 'CAFE CREME'],
  ['a straight apostrophe', 'fr', createLine('S’il vous plaît'), "s'il"],
  ['a ligature', 'fr', createLine('Un œuf'), 'oeuf'],
  ['a no-break space', 'fr', createLine('Sur place\u00a0?'), 'place ?'],
  ['a hyphen typed as a space', 'fr', createLine('Avez-vous la monnaie'), 'avez vous'],
  ['the English meaning', 'fr', createLine('L’addition', { meaning: 'The bill' }), 'bill'],
  [
    'a pronunciation without hyphens',
    'it',
    createLine('Per favore', { pronunciation: 'pehr fah-VOH-reh' }),
    'fahvohreh',
  ],
  [
    'a feminine form',
    'pt',
    createLine('Obrigado', { feminineForm: { target: 'Obrigada' } }),
    'obrigada',
  ],
  ['a missing apostrophe', 'fr', createLine('S’il vous plaît'), 'sil vous plait'],
  [
    'a contraction',
    'it',
    createLine('Dov’è il bagno?', { meaning: 'Where’s the toilet?' }),
    'where is the toilet?',
  ],
  ['an American word', 'it', createLine('Il bagno', { meaning: 'The toilet' }), 'restroom'],
  ['a spelled-out umlaut', 'de', createLine('Nach München'), 'Muenchen'],
  [
    'Greek in Latin letters',
    'el',
    createLine('Ευχαριστώ', { pronunciation: 'ef-khah-ree-STOH' }),
    'efharisto',
  ],
  ['dotless ı', 'tr', createLine('Sıcak mı?'), 'SICAK mi'],
  ['dotted İ', 'tr', createLine('İskele'), 'iskele'],
  ['ß', 'de', createLine('Straße'), 'STRASSE'],
  ['final sigma', 'el', createLine('Ο λογαριασμός'), 'ΛΟΓΑΡΙΑΣΜΟΣ'],
  ['a word cut at a sigma', 'el', createLine('Ο λογαριασμός'), 'ΛΟΓΑΡΙΑΣ'],
  ['hiragana for katakana', 'ja', SPICY, 'らーめん'],
  ['kana for kanji', 'ja', STATION, 'えき'],
  ['romaji without macrons', 'ja', SPICY, 'ramen'],
  ['romaji with spelled long vowels', 'ja', SPICY, 'douzo'],
  ['romaji without spaces', 'ja', STATION, 'dokodesuka'],
])('search handles %s', (_, code, line, query) => {
  expect(findTargets(code, [line], query)).toEqual([line.target]);
});

test.each(['%', '_', "'", '"', '.*', '\\', '['])('%s matches only itself', symbol => {
  expect(findTargets('fr', [createLine('abc'), createLine(`a${symbol}c`)], symbol)).toEqual([
    `a${symbol}c`,
  ]);
});

test('a line that starts with the query comes before one that contains it', () => {
  expect(
    findTargets(
      'fr',
      [createLine('Déplacez'), createLine('Sur place'), createLine('Place de la gare')],
      'place',
    ),
  ).toEqual(['Place de la gare', 'Sur place', 'Déplacez']);
});

test('a whole word comes before a longer word that starts with it', () => {
  const lines = [createLine('Billet'), createLine('L’addition', { meaning: 'The bill, please.' })];
  expect(findTargets('fr', lines, 'bill')).toEqual(['L’addition', 'Billet']);
});

test('a city is found by its local name', () => {
  const index = createSearchIndex('it', {
    lines: [],
    venues: [],
    cities: [{ id: 'it.firenze', name: 'Florence', localName: 'Firenze' }],
  });
  expect(searchContent(index, 'firenze').cities).toHaveLength(1);
});

test('a repeated line is listed once', () => {
  expect(
    findTargets(
      'fr',
      [createLine('Merci', { id: 'a' }), createLine('Merci', { id: 'b' })],
      'merci',
    ),
  ).toEqual(['Merci']);
});

test('any line is found by its own text', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 20 }).map(suffix => `a${suffix}`);
  fc.assert(
    fc.property(
      text,
      target => void expect(findTargets('fr', [createLine(target)], target)).toEqual([target]),
    ),
    { seed: 20270111, numRuns: 300 },
  );
});
