import type { InstalledPack, LanguageCode, PhraseSource } from '../domain/models';

/** Reads from the installed packs. Importing or deleting a pack invalidates `all`. */
export const contentKeys = {
  all: ['content'] as const,
  packs: () => [...contentKeys.all, 'packs'],
  placeIndexes: () => [...contentKeys.all, 'placeIndexes'],
  cities: () => [...contentKeys.all, 'cities'],
  cityVenues: (cityId: string) => [...contentKeys.all, 'cityVenues', cityId],
  scenarios: (code: LanguageCode | null) => [...contentKeys.all, 'scenarios', code],
  collection: (source: PhraseSource | null) => [...contentKeys.all, 'collection', source],
  exchanges: (source: PhraseSource) => [...contentKeys.all, 'exchanges', source],
  keyPhrases: (code: LanguageCode) => [...contentKeys.all, 'keyPhrases', code],
  responses: (phraseIds: string[]) => [...contentKeys.all, 'responses', phraseIds],
  phrase: (phraseId: string) => [...contentKeys.all, 'phrase', phraseId],
  cardContent: (code: LanguageCode | null) => [...contentKeys.all, 'cardContent', code],
  slotLists: (code: LanguageCode | null) => [...contentKeys.all, 'slotLists', code],
  words: (code: LanguageCode) => [...contentKeys.all, 'words', code],
  word: (wordId: string) => [...contentKeys.all, 'word', wordId],
  widgetCandidates: (code: LanguageCode | null) => [...contentKeys.all, 'widgetCandidates', code],
};

/** Keyed by the installed pack, so that an update never shares an index with what it replaced. */
export const searchKeys = {
  build: (code: LanguageCode, pack?: InstalledPack) => [
    'searchBuild',
    code,
    pack?.version,
    pack?.contentHash,
    pack?.downloadedAt,
  ],
  index: (code: LanguageCode, pack?: InstalledPack) => [
    'searchIndex',
    ...searchKeys.build(code, pack),
  ],
};

export const favouriteKeys = {
  all: [...contentKeys.all, 'favourites'] as const,
  list: () => [...favouriteKeys.all, 'list'],
  withdrawn: () => [...favouriteKeys.all, 'withdrawn'],
};

export const practiceKeys = {
  all: [...contentKeys.all, 'practice'] as const,
  history: (code: LanguageCode) => [...practiceKeys.all, 'history', code],
};

/** System state that can change in the background. Returning to the foreground invalidates `all`. */
export const deviceKeys = {
  all: ['device'] as const,
  voice: (code: LanguageCode) => [...deviceKeys.all, 'voice', code],
  country: () => [...deviceKeys.all, 'country'],
  isOnline: () => [...deviceKeys.all, 'isOnline'],
  locationStatus: () => [...deviceKeys.all, 'locationStatus'],
  locationPermission: () => [...deviceKeys.all, 'locationPermission'],
};

export const packIndexKeys = { all: ['packIndex'] as const };

export const accessFlagKeys = {
  sync: (hasReadyPack: boolean) => ['accessFlag', hasReadyPack],
};
