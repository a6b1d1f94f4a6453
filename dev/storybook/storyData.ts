import type {
  City,
  InstalledPack,
  LanguageCode,
  Phrase,
  PhraseDetail,
  Response,
  Scenario,
  Venue,
} from '../../src/database/models';
import type { LanguagePack } from '../../src/features/packs/languagePacks';
import { LANGUAGE_CODES } from '../../src/features/packs/languages';
import type { PhraseCollection } from '../../src/features/phrases/phraseCollection';

type Line = [target: string, pronunciation: string, meaning: string];

export const doNothing = () => undefined;
export const LOADING = { data: undefined };
export const FAILED = { data: undefined, isError: true };
export const DARK = { parameters: { isDark: true } };
export const VOICE_MISSING = { parameters: { isVoiceMissing: true } };
export const phraseActions = { onOpen: doNothing, onShow: doNothing };
export const packActions = { onDownload: doNothing, onCancel: doNothing };

export function createLanguageSelector(currentCode: LanguageCode | null) {
  const installedCodes: LanguageCode[] = currentCode ? ['fr', 'pt', 'el', 'ja'] : [];
  return { currentCode, installedCodes, onSelect: doNothing, onAddLanguage: doNothing };
}

function createScenario(
  key: string,
  title: string,
  group: Scenario['group'] = 'universal',
): Scenario {
  return {
    id: `fr.${key}`,
    languageCode: 'fr',
    key,
    title,
    group,
    osmTags: [],
    note: null,
    phraseCount: 42,
  };
}

export const cafe: Scenario = {
  ...createScenario('cafe', 'Café'),
  note: 'Say “Bonjour” before anything else. Your waiter won’t bring the bill until you ask, and service is included.',
};
export const pharmacy = createScenario('pharmacy', 'Pharmacy');
export const restaurant = createScenario('restaurant', 'Restaurant');
export const museum = createScenario('museum', 'Museum');
export const scenarios = [
  cafe,
  restaurant,
  createScenario('bakery', 'Bakery'),
  createScenario('bar', 'Bar'),
  createScenario('hotel', 'Hotel'),
  createScenario('train_station', 'Train Station'),
  createScenario('metro_bus', 'Metro & Bus'),
  createScenario('airport', 'Airport'),
  museum,
  pharmacy,
  createScenario('supermarket', 'Supermarket'),
  createScenario('taxi', 'Taxi'),
  createScenario('fromagerie', 'Fromagerie', 'special'),
  createScenario('archaeological_site', 'Archaeological Site', 'special'),
  createScenario('basics', 'Basics', 'essentials'),
  createScenario('numbers_time', 'Numbers & Time', 'essentials'),
  createScenario('emergency', 'Emergency', 'essentials'),
  createScenario('allergies_diet', 'Allergies & Diet', 'essentials'),
];

export function createCity(
  name: string,
  countryCode: string,
  venueCount: number,
  languageCode: LanguageCode = 'fr',
): City {
  return { id: name, languageCode, name, countryCode, lat: 0, lon: 0, radiusKm: 10, venueCount };
}

export const paris = createCity('Paris', 'FR', 64);

function createVenue(name: string, scenario: Scenario, fields: Partial<Venue> = {}): Venue {
  const { id: scenarioId, key: scenarioKey, title: scenarioTitle } = scenario;
  const defaults = {
    localName: null,
    kind: null,
    lat: 0,
    lon: 0,
    osmId: null,
    matchRadiusM: 75,
    note: null,
  };
  return {
    ...defaults,
    id: name,
    languageCode: 'fr',
    cityName: 'Paris',
    name,
    scenarioId,
    scenarioKey,
    scenarioTitle,
    ...fields,
  };
}

export const flore = createVenue('Café de Flore', cafe, {
  note: 'Greet a waiter and wait to be shown a table. Upstairs is quieter than the terrace.',
});
export const lipp = createVenue('Brasserie Lipp', restaurant);
export const cluny = createVenue('Musée de Cluny – Musée national du Moyen Âge', museum);
export const sensoji = createVenue('Sensō-ji', museum, {
  languageCode: 'ja',
  localName: '浅草寺',
  kind: 'Temple',
  cityName: 'Tokyo',
  note: 'Bow at the gate and rinse your hands before you go up to the main hall.',
});

function createDetail(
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
    dietaryRestriction: null,
    feminineForm: null,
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
  const suitabilities = fields.dietaryRestriction
    ? (['unsuitable', 'suitable', 'unknown'] as const)
    : [];
  const responses = replies.map(([text, respelling, meaning], index): Response => ({
    id: meaning,
    phraseId: english,
    target: text,
    pronunciation: respelling,
    audioText: text,
    meaning,
    suitability: suitabilities[index] ?? null,
    feminineForm: null,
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

export const installedPack: InstalledPack = {
  code: 'fr',
  version: 3,
  sizeBytes: 1_600_000,
  downloadedAt: '2027-01-01T00:00:00.000Z',
  answerPrompt: 'Touchez votre réponse',
  pronunciationKey: {
    summary: 'Read each syllable as English, with even weight.',
    sounds: [
      { symbol: 'ah', description: 'a in “father”' },
      { symbol: 'ew', description: 'say “ee” with rounded lips' },
      { symbol: 'ahn', description: 'a nasal “ah”, without sounding the n' },
      { symbol: 'zh', description: 's in “measure”' },
    ],
  },
  emergencyNumbers: [
    { number: '112', label: 'All emergencies', countryCodes: ['FR', 'BE', 'CH', 'MC'] },
    { number: '15', label: 'Ambulance', countryCodes: ['FR'] },
    { number: '17', label: 'Police', countryCodes: ['FR', 'MC'] },
  ],
};

export function createPacks(
  overrides: Partial<Record<LanguageCode, Partial<LanguagePack>>> = {},
): LanguagePack[] {
  return LANGUAGE_CODES.map((code, index) => ({
    code,
    state: 'absent',
    installedVersion: null,
    sizeBytes: 2_100_000 - index * 60_000,
    progress: 0,
    failureReason: null,
    ...overrides[code],
  }));
}

export const mixedPacks = createPacks({
  fr: { state: 'ready', installedVersion: 3 },
  it: { state: 'updateAvailable', installedVersion: 2 },
  pt: { state: 'failed', installedVersion: 1, failureReason: 'captivePortal' },
  el: { state: 'failed', failureReason: 'connectionLost' },
  ja: { state: 'downloading', progress: 0.62 },
});
