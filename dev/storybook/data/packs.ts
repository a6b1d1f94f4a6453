import { LANGUAGE_CODES } from '../../../src/domain/languages';
import type { InstalledPack, LanguageCode } from '../../../src/domain/models';
import type { LanguagePack } from '../../../src/features/packs/languagePacks';

export const installedPack: InstalledPack = {
  code: 'fr',
  version: 3,
  contentHash: 'hash',
  sizeBytes: 1_600_000,
  downloadedAt: '2027-01-01T00:00:00.000Z',
  answerPrompt: 'Touchez votre réponse',
  showLabels: null,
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
