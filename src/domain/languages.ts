import type { LanguageCode } from './models';

export interface Language {
  name: string;
  nativeName: string;
  flag: string;
  /** The BCP 47 tag of the voice. */
  locale: string;
  /** Played beside the speed settings. */
  sampleText: string;
  /** The regional variety, where travellers could expect another. */
  variety?: string;
}

/** Bundled, so that a first launch without a connection can list the languages. */
export const LANGUAGES: Record<LanguageCode, Language> = {
  fr: {
    name: 'French',
    nativeName: 'Français',
    flag: '🇫🇷',
    locale: 'fr-FR',
    sampleText: 'Bonjour, un café, s’il vous plaît.',
  },
  it: {
    name: 'Italian',
    nativeName: 'Italiano',
    flag: '🇮🇹',
    locale: 'it-IT',
    sampleText: 'Buongiorno, un caffè, per favore.',
  },
  es: {
    name: 'Spanish',
    nativeName: 'Español',
    flag: '🇪🇸',
    locale: 'es-ES',
    sampleText: 'Buenos días, un café, por favor.',
    variety: 'Spain',
  },
  de: {
    name: 'German',
    nativeName: 'Deutsch',
    flag: '🇩🇪',
    locale: 'de-DE',
    sampleText: 'Guten Tag, einen Kaffee, bitte.',
  },
  pt: {
    name: 'Portuguese',
    nativeName: 'Português',
    flag: '🇵🇹',
    locale: 'pt-PT',
    sampleText: 'Bom dia, um café, por favor.',
    variety: 'Portugal',
  },
  tr: {
    name: 'Turkish',
    nativeName: 'Türkçe',
    flag: '🇹🇷',
    locale: 'tr-TR',
    sampleText: 'Merhaba, bir kahve lütfen.',
  },
  cs: {
    name: 'Czech',
    nativeName: 'Čeština',
    flag: '🇨🇿',
    locale: 'cs-CZ',
    sampleText: 'Dobrý den, jednu kávu, prosím.',
  },
  nl: {
    name: 'Dutch',
    nativeName: 'Nederlands',
    flag: '🇳🇱',
    locale: 'nl-NL',
    sampleText: 'Goedemorgen, een koffie, alstublieft.',
  },
  el: {
    name: 'Greek',
    nativeName: 'Ελληνικά',
    flag: '🇬🇷',
    locale: 'el-GR',
    sampleText: 'Καλημέρα, έναν καφέ, παρακαλώ.',
  },
  ja: {
    name: 'Japanese',
    nativeName: '日本語',
    flag: '🇯🇵',
    locale: 'ja-JP',
    sampleText: 'こんにちは。コーヒーをお願いします。',
  },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export function isLanguageCode(code: string): code is LanguageCode {
  return (LANGUAGE_CODES as string[]).includes(code);
}

/** Returns `preferredCode` if its pack is installed, else the first installed language. */
export function resolveLanguage(
  preferredCode: LanguageCode | null,
  installedCodes: LanguageCode[],
): LanguageCode | null {
  return installedCodes.find(code => code === preferredCode) ?? installedCodes[0] ?? null;
}
