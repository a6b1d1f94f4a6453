import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type Pack = Schemas['Pack'];
export type LanguageCode = Schemas['LanguageCode'];
export type DietaryRestriction = Schemas['DietaryRestriction'];
export type SpokenLine = Schemas['SpokenLine'];
export type PronunciationKey = Schemas['PronunciationKey'];
export type EmergencyNumber = Schemas['EmergencyNumber'];
export type Suitability = NonNullable<Schemas['Response']['suitability']>;
export type SpeakerRole = Schemas['Phrase']['speakerRole'];
export type PlaybackRate = 'normal' | 'slow';

export interface InstalledPack {
  code: LanguageCode;
  version: number;
  sizeBytes: number;
  downloadedAt: string;
  answerPrompt: string;
  pronunciationKey: PronunciationKey;
  emergencyNumbers: EmergencyNumber[];
}

export interface Scenario {
  id: string;
  languageCode: LanguageCode;
  key: string;
  title: string;
  group: Schemas['Scenario']['group'];
  osmTags: string[];
  note: string | null;
  phraseCount: number;
}

export type City = Omit<Schemas['City'], 'localName'> & {
  localName: string | null;
  venueCount: number;
};

export interface Venue {
  id: string;
  languageCode: LanguageCode;
  cityName: string;
  name: string;
  localName: string | null;
  kind: string | null;
  scenarioId: string;
  scenarioKey: string;
  scenarioTitle: string;
  lat: number;
  lon: number;
  osmId: string | null;
  matchRadiusM: number;
  note: string | null;
}

export interface Phrase extends SpokenLine {
  id: string;
  languageCode: LanguageCode;
  ownerId: string;
  english: string;
  section: string | null;
  speakerRole: SpeakerRole;
  dietaryRestriction: DietaryRestriction | null;
  feminineForm: SpokenLine | null;
  responseCount: number;
}

export interface Response extends SpokenLine {
  id: string;
  phraseId: string;
  meaning: string;
  suitability: Suitability | null;
  feminineForm: SpokenLine | null;
}

export interface PhraseDetail {
  phrase: Phrase;
  /** The name of the phrase's venue or the title of its scenario. */
  ownerTitle: string;
  responses: Response[];
}

export interface Favourite {
  phrase: Phrase;
  createdAt: string;
}

/** Identifies a phrase list: a scenario, or a venue together with its scenario. */
export interface PhraseSource {
  languageCode: LanguageCode;
  scenarioId: string;
  venueId?: string;
}
