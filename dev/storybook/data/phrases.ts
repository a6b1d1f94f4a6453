import type { LanguageCode, Phrase, PhraseDetail, Response } from '../../../src/domain/models';
import type { PhraseCollection } from '../../../src/features/phrases/phraseCollection';
import { cafe, cluny, flore, museum, pharmacy, sensoji } from './places';

type Line = [target: string, pronunciation: string, meaning: string];

export function createDetail(
  languageCode: LanguageCode,
  ownerTitle: string,
  [line, ...replies]: [Line, ...Line[]],
  fields: Partial<Phrase> = {},
): PhraseDetail {
  const [target, pronunciation, english] = line;
  const defaults = {
    ownerId: ownerTitle,
    section: 'Ordering',
    speakerRole: 'traveller',
  } as const;
  const phrase = {
    ...defaults,
    id: english,
    languageCode,
    target,
    pronunciation,
    english,
    audioText: target,
    responseCount: replies.length,
    ...fields,
  };
  const responses = replies.map(([text, respelling, meaning], index): Response => ({
    id: meaning,
    phraseId: english,
    target: text,
    pronunciation: respelling,
    audioText: text,
    english: meaning,
    isUnsuitable: fields.dietaryRestriction !== undefined && index === 0,
  }));
  return { phrase, ownerTitle, responses };
}

export const terraceDetail = createDetail('fr', 'Café de Flore', [
  [
    'Une table en terrasse, s’il vous plaît.',
    'ewn tahbl ahn teh-rahs, seel voo pleh',
    'A table on the terrace, please.',
  ],
  ['Vous êtes combien\u00a0?', 'voo zeht kohn-byan', 'How many of you are there?'],
  ['Il y a dix minutes d’attente.', 'eel yah dee mee-newt dah-tahnt', 'There’s a ten-minute wait.'],
  ['Installez-vous où vous voulez.', 'an-stah-lay-voo oo voo voo-lay', 'Sit wherever you like.'],
]);

export const staffDetail = createDetail(
  'fr',
  'Café',
  [
    [
      'Sur place ou à emporter\u00a0?',
      'sewr plahs oo ah ahn-por-tay',
      'To have here or to take away?',
    ],
    ['Sur place, merci.', 'sewr plahs, mehr-see', 'Here, thanks.'],
    ['À emporter.', 'ah ahn-por-tay', 'To take away.'],
  ],
  { speakerRole: 'staff' },
);

export const feminineDetail = createDetail(
  'pt',
  'Basics',
  [
    ['Muito obrigado.', 'MWEEN-too oh-bree-GAH-doo', 'Thank you very much.'],
    ['De nada.', 'duh NAH-duh', 'You’re welcome.'],
  ],
  {
    feminineForm: {
      target: 'Muito obrigada.',
      pronunciation: 'MWEEN-too oh-bree-GAH-duh',
      audioText: 'Muito obrigada.',
    },
  },
);

export const greekDetail = createDetail('el', 'Pharmacy', [
  [
    'Έχετε κάτι για τον πονοκέφαλο;',
    'EH-kheh-teh KAH-tee yah ton poh-noh-KEH-fah-loh',
    'Do you have something for a headache?',
  ],
  [
    'Παίρνετε άλλα φάρμακα;',
    'PEHR-neh-teh AH-lah FAHR-mah-kah',
    'Are you taking any other medicines?',
  ],
  [
    'Ένα χάπι κάθε οκτώ ώρες.',
    'EH-nah KHAH-pee KAH-theh ok-TOH OH-res',
    'One tablet every eight hours.',
  ],
]);

export const peanutDetail = createDetail(
  'ja',
  'Allergies & Diet',
  [
    [
      'この料理にピーナッツは入っていますか？',
      'kono ryōri ni pīnattsu wa haitte imasu ka',
      'Does this dish contain peanuts?',
    ],
    ['はい、入っています。', 'hai, haitte imasu', 'Yes, it contains them.'],
    ['いいえ、入っていません。', 'iie, haitte imasen', 'No, it doesn’t contain them.'],
    ['厨房に確認します。', 'chūbō ni kakunin shimasu', 'I’ll check with the kitchen.'],
  ],
  { dietaryRestriction: 'peanuts' },
);

export const longDetail = createDetail(
  'de',
  'Deutsches Museum Verkehrszentrum an der Theresienhöhe',
  [
    [
      'Ich habe eine Nahrungsmittelunverträglichkeit. Wird das Essen mit eigenem Geschirr und in frischem Öl zubereitet?',
      'ikh HAH-buh EYE-nuh NAH-roongs-mit-el-oon-fair-trayk-likh-kyte. veert dass ESS-en mit EYE-guh-nem guh-SHEER oont in FRISH-em url TSOO-buh-ry-tet',
      'I have a food intolerance. Is the food prepared with separate utensils and in fresh oil?',
    ],
    [
      'Leider nicht, wir haben nur eine Fritteuse.',
      'LY-der nikht, veer HAH-ben noor EYE-nuh frit-UR-zuh',
      'I’m afraid not; we have only one fryer.',
    ],
    [
      'Da frage ich lieber kurz in der Küche nach.',
      'dah FRAH-guh ikh LEE-ber koorts in dair KUE-khuh nahkh',
      'I’d better just ask in the kitchen.',
    ],
  ],
);

export const cafeCollection: PhraseCollection = {
  scenario: cafe,
  venue: null,
  venuePhrases: [],
  scenarioPhrases: [staffDetail.phrase, terraceDetail.phrase],
  dietaryPhrases: [],
};
export const floreCollection = {
  ...cafeCollection,
  venue: flore,
  venuePhrases: [terraceDetail.phrase],
  scenarioPhrases: [staffDetail.phrase],
};
export const japaneseCollection: PhraseCollection = {
  ...cafeCollection,
  scenario: museum,
  venue: sensoji,
  scenarioPhrases: [],
  dietaryPhrases: [peanutDetail.phrase],
};
export const greekCollection = {
  ...cafeCollection,
  scenario: pharmacy,
  scenarioPhrases: [greekDetail.phrase],
};
export const longCollection = {
  ...cafeCollection,
  scenario: museum,
  venue: cluny,
  venuePhrases: [longDetail.phrase],
};
