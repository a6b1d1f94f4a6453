import type * as Api from '../api/schema';

export type {
  Answer,
  CardParts,
  EmergencyNumber,
  LanguageCode,
  Line,
  Pack,
  PronunciationKey,
  ShowLabels,
  Slot,
  SlotItem,
  SlotList,
  SpokenLine,
} from '../api/schema';

export type SpeakerGender = 'masculine' | 'feminine';
export type PlaybackRate = 'normal' | 'slow';

/** The `value` of a list item, or the text that the user typed. */
export type SlotValue = string | { text: string };
/** By slot name. A slot without an entry has its default. */
export type SlotValues = Record<string, SlotValue>;

export interface InstalledPack {
  code: Api.LanguageCode;
  version: number;
  /** Empty for a pack of schema 1. */
  contentHash: string;
  sizeBytes: number;
  downloadedAt: string;
  answerPrompt: string;
  /** Null for a pack of schema 1. */
  showLabels: Api.ShowLabels | null;
  pronunciationKey: Api.PronunciationKey;
  emergencyNumbers: Api.EmergencyNumber[];
}

interface CountryNote {
  countryCodes: string[];
  text: string;
}

export interface Scenario extends Omit<Api.Scenario, 'languageCode' | 'sortOrder'> {
  languageCode: Api.LanguageCode;
  note: string | null;
  countryNotes?: CountryNote[];
  phraseCount: number;
}

export type City = Omit<Api.City, 'localName'> & {
  localName: string | null;
  venueCount: number;
};

export interface Venue extends Pick<Api.Venue, 'englishName' | 'isLargeSite'> {
  id: string;
  languageCode: Api.LanguageCode;
  cityName: string;
  countryCode: string;
  name: string;
  localName: string | null;
  kind: string | null;
  scenario: Pick<Scenario, 'id' | 'title' | 'iconName' | 'tone'>;
  lat: number;
  lon: number;
  osmId: string | null;
  matchRadiusM: number;
  note: string | null;
}

export interface Phrase extends Omit<Api.Phrase, 'ownerType' | 'sortOrder'> {
  responseCount: number;
}

export interface Response extends Api.Answer, Pick<Api.Response, 'answers' | 'countryCodes'> {
  id: string;
  phraseId: string;
  /** The reply rules the food out. No reply to a phrase can clear it. */
  isUnsuitable: boolean;
}

export interface Word extends Api.Word {
  languageCode: Api.LanguageCode;
}

export interface PhraseDetail {
  phrase: Phrase;
  /** The name of the phrase's venue or the title of its scenario. */
  ownerTitle: string;
  responses: Response[];
}

/** The traveller's response to a staff phrase, or with `answerIndex` an answer to a reply. */
export interface AnswerPath {
  responseId: string;
  answerIndex?: number;
}

export interface LineReference {
  phraseId: string;
  slotValues?: SlotValues;
  answerPath?: AnswerPath;
}

export type CardKind = 'food' | 'health' | 'access' | 'address';

export interface CardReference {
  kind: CardKind;
  /** Absent for the address card. */
  personId?: string;
  languageCode: Api.LanguageCode;
}

export interface Favourite {
  phrase: Phrase;
  slotValues: SlotValues;
  createdAt: string;
}

/** Identifies a phrase list: a scenario, or a venue together with its scenario. */
export interface PhraseSource {
  languageCode: Api.LanguageCode;
  scenarioId: string;
  venueId?: string;
}
