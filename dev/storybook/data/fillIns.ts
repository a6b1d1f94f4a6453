import type { LineReference, PhraseDetail, ShowLabels, SlotList } from '../../../src/domain/models';
import { createLineDetail } from '../../../src/features/phrases/lineDetail';
import { installedPack } from './packs';
import { createDetail } from './phrases';

function createLine(target: string, pronunciation: string, english: string) {
  return { target, pronunciation, english, audioText: target };
}

function createItem(value: string, label: string, ...line: Parameters<typeof createLine>) {
  return { value, label, ...createLine(...line) };
}

export const cityList: SlotList = {
  id: 'it.city',
  label: 'To',
  picker: 'choice',
  items: [
    createItem('florence', 'Florence', 'per Firenze', 'pehr fee-REHN-tseh', 'to Florence'),
    createItem('rome', 'Rome', 'per Roma', 'pehr ROH-mah', 'to Rome'),
    createItem('verona', 'Verona', 'per Verona', 'pehr veh-ROH-nah', 'to Verona'),
  ],
  typedTemplate: createLine('per {text}', 'pehr {text}', 'to {text}'),
};

export const clockList: SlotList = {
  id: 'it.time',
  label: 'Time',
  picker: 'clock',
  items: Array.from({ length: 96 }, (_item, index) => {
    const time = new Date(index * 15 * 60_000).toISOString().slice(11, 16);
    return createItem(time, time, `alle ${time}`, '', `at ${time}`);
  }),
};

export const slotLists: SlotList[] = [
  cityList,
  {
    id: 'it.tickets',
    label: 'Tickets',
    picker: 'stepper',
    items: [
      createItem('2', '2', 'due biglietti', 'DOO-eh bee-LYEHT-tee', 'two tickets'),
      createItem('3', '3', 'tre biglietti', 'treh bee-LYEHT-tee', 'three tickets'),
      createItem('4', '4', 'quattro biglietti', 'KWAHT-troh bee-LYEHT-tee', 'four tickets'),
    ],
  },
  {
    id: 'it.day',
    label: 'When',
    picker: 'day',
    items: [createItem('tomorrow', 'Tomorrow', 'per domani', 'pehr doh-MAH-nee', 'for tomorrow')],
  },
];

const ticketsExchange = createDetail(
  'it',
  'Train Station',
  [
    [
      'Tre biglietti per Verona, per domani.',
      'treh bee-LYEHT-tee pehr veh-ROH-nah, pehr doh-MAH-nee',
      'Three tickets to Verona for tomorrow.',
    ],
    ['Solo andata?', 'SOH-loh ahn-DAH-tah', 'One way?'],
    ['Sono ventisette euro.', 'SOH-noh vehn-tee-SEHT-teh EH-oo-roh', 'That’s twenty-seven euros.'],
  ],
  {
    template: createLine(
      '{tickets} {city}, {day}.',
      '{tickets} {city}, {day}',
      '{tickets} {city} {day}.',
    ),
    slots: [
      { name: 'tickets', listId: 'it.tickets', defaultValue: '3' },
      { name: 'city', listId: 'it.city', defaultValue: 'verona' },
      { name: 'day', listId: 'it.day', defaultValue: 'tomorrow' },
    ],
  },
);

const ONE_WAY_ANSWERS = [
  createLine('Sì, solo andata.', 'see, SOH-loh ahn-DAH-tah', 'Yes, one way.'),
  createLine('Andata e ritorno.', 'ahn-DAH-tah eh ree-TOHR-noh', 'Return, please.'),
];

export const ticketsDetail: PhraseDetail = {
  ...ticketsExchange,
  responses: ticketsExchange.responses.map((response, index) =>
    index === 0 ? { ...response, answers: ONE_WAY_ANSWERS } : response,
  ),
};

export function createPadDetail(answerInput: string, target: string, english: string) {
  const reply = ['分かりません。', 'wakarimasen', 'I don’t know.'] as const;
  return createDetail('ja', 'Station', [[target, '', english], [...reply]], { answerInput });
}

const SHOW_LABELS: ShowLabels = {
  noneOfThese: 'どれでもありません',
  dontKnow: '分かりません',
  otherAnswer: 'ほかの答え',
  enterNumber: '数字を入力してください',
  enterPlatform: '何番線か入力してください',
  enterPrice: '金額を入力してください',
  enterTime: '時刻を入力してください',
  platform: '{number}番線',
  deleteDigit: '削除',
  doseAmount: '一回の量はどのくらいですか？',
  tablets: '錠',
  millilitres: 'ミリリットル',
  drops: '滴',
  sachets: '包',
  puffs: '吸入',
  doseFrequency: '一日に何回ですか？',
  doseMeal: '食前ですか、食後ですか？',
  withFood: '食事と一緒に',
  beforeFood: '食前',
  afterFood: '食後',
  withOrWithoutFood: '食事に関係なく',
};

const ANSWER_PROMPTS: Record<string, string> = {
  ja: '答えをタップしてください',
  el: 'Πατήστε την απάντησή σας',
  de: 'Tippen Sie auf Ihre Antwort',
  it: 'Tocchi la sua risposta',
};

/** The load state of `detail`. Only the Japanese pack has labels; the others are of schema 1. */
export function loadLine(detail: PhraseDetail, reference: Partial<LineReference> = {}) {
  const { id: phraseId, languageCode } = detail.phrase;
  const pack = {
    ...installedPack,
    code: languageCode,
    answerPrompt: ANSWER_PROMPTS[languageCode] ?? installedPack.answerPrompt,
    showLabels: languageCode === 'ja' ? SHOW_LABELS : null,
  };
  const context = { languageCode, speakerGender: null, slotLists, pack, countryCode: null };
  return { data: createLineDetail(detail, { phraseId, ...reference }, context) };
}
