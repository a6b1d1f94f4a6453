import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import {
  CONTENT_DIRECTORY,
  loadLanguageSource,
  loadScenarioCatalog,
} from '../../src/content/source/load-source.js';
import { SHOW_LABEL_KEYS } from '../../src/domain/pack-cards.schema.js';
import { createCards } from './cards-fixture.js';

export const CITY_CENTRE = { lat: 48.8566, lon: 2.3522 };

const LANGUAGES = {
  fr: { locale: 'fr-FR', line: { target: 'Un café', pronunciation: 'uhn kah-fay' } },
  it: { locale: 'it-IT', line: { target: 'Grazie' }, lexicon: 'grazie\tGRAH-tsyeh\n' },
  tr: { locale: 'tr-TR', line: { target: 'Evet' }, lexicon: 'evet\tEH-veht\n' },
  cs: { locale: 'cs-CZ', line: { target: 'Prosím' }, lexicon: 'prosím\tPROH-seem\n' },
  el: { locale: 'el-GR', line: { target: 'Νερό' }, lexicon: 'νερό\tneh-ROH\n' },
  ja: { locale: 'ja-JP', line: { target: 'はい', pronunciation: 'hai' } },
};

export const catalog = loadScenarioCatalog();

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'earshot-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function createPhrase(code, overrides = {}) {
  const { line } = LANGUAGES[code];
  return { ...line, english: 'Phrase', responses: [{ ...line, meaning: 'Reply' }], ...overrides };
}

export function createScenario(phrases) {
  return { note: 'Note.', sections: { Ordering: phrases } };
}

export function createVenue({ position = CITY_CENTRE, ...overrides } = {}) {
  const venue = { name: 'Café de Flore', scenario: 'cafe', note: 'Note.', phrases: {} };
  return { ...venue, position: [position.lat, position.lon], ...overrides };
}

export function createCity(venues) {
  const position = [CITY_CENTRE.lat, CITY_CENTRE.lon];
  return { name: 'Paris', countryCode: 'FR', position, radiusKm: 10, venues };
}

/** Writes the smallest valid language. `files` adds or replaces files by path; null omits one. */
export function writeContent(code, files = {}, directory = createTemporaryDirectory()) {
  const { locale, line, lexicon } = LANGUAGES[code];
  const universalScenarios = Object.keys(catalog)
    .filter(key => catalog[key].group === 'universal')
    .map(key => [`scenarios/${key}.yaml`, createScenario({ first: createPhrase(code) })]);
  const allFiles = {
    'language.yaml': {
      name: 'Name',
      nativeName: 'Native name',
      locale,
      answerPrompt: 'Prompt',
      showLabels: Object.fromEntries(SHOW_LABEL_KEYS.map(key => [key, `${line.target} {number}`])),
      emergencyNumbers: [{ number: '112', label: 'All emergencies', countryCodes: ['FR'] }],
      pronunciationKey: {
        summary: 'Summary.',
        plainLetters: [...'abdefghiklmnoprstuvwyz'],
        sounds: { ah: 'a in “father”' },
      },
    },
    'cards.yaml': createCards(line),
    'lexicon.tsv': lexicon,
    '../intents.yaml': {},
    '../vocabulary.yaml': {},
    ...Object.fromEntries(universalScenarios),
    ...files,
  };
  for (const [file, data] of Object.entries(allFiles).filter(([, value]) => value)) {
    const path = join(directory, code, file);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(
      path,
      typeof data === 'string' || Buffer.isBuffer(data)
        ? data
        : stringify(data, { aliasDuplicateObjects: false }),
    );
  }
  copyFileSync(join(CONTENT_DIRECTORY, 'scenarios.yaml'), join(directory, 'scenarios.yaml'));
  return directory;
}

export function loadFixtureSource(code, files) {
  return loadLanguageSource(code, writeContent(code, files));
}
