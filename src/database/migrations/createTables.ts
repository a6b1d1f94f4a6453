export const CREATE_TABLES = [
  `CREATE TABLE packs (
    languageCode TEXT PRIMARY KEY, version INTEGER NOT NULL, sizeBytes INTEGER NOT NULL,
    downloadedAt TEXT NOT NULL, answerPrompt TEXT NOT NULL, pronunciationKey TEXT NOT NULL,
    emergencyNumbers TEXT NOT NULL)`,
  'CREATE TABLE packFailures (languageCode TEXT PRIMARY KEY, reason TEXT NOT NULL)',
  `CREATE TABLE scenarios (
    id TEXT PRIMARY KEY, languageCode TEXT NOT NULL, key TEXT NOT NULL, title TEXT NOT NULL,
    groupName TEXT NOT NULL, osmTags TEXT NOT NULL, sortOrder INTEGER NOT NULL, note TEXT,
    phraseCount INTEGER NOT NULL)`,
  'CREATE INDEX scenariosByLanguage ON scenarios (languageCode, sortOrder)',
  `CREATE TABLE cities (
    id TEXT PRIMARY KEY, languageCode TEXT NOT NULL, name TEXT NOT NULL, localName TEXT,
    countryCode TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL, radiusKm REAL NOT NULL,
    venueCount INTEGER NOT NULL)`,
  `CREATE TABLE venues (
    id TEXT PRIMARY KEY, languageCode TEXT NOT NULL, cityId TEXT NOT NULL, name TEXT NOT NULL,
    localName TEXT, kind TEXT, scenarioId TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
    osmId TEXT, matchRadiusM INTEGER NOT NULL, note TEXT)`,
  'CREATE INDEX venuesByPosition ON venues (languageCode, lat)',
  'CREATE INDEX venuesByCity ON venues (cityId)',
  `CREATE TABLE phrases (
    id TEXT PRIMARY KEY, languageCode TEXT NOT NULL, ownerId TEXT NOT NULL,
    english TEXT NOT NULL, target TEXT NOT NULL, pronunciation TEXT NOT NULL,
    audioText TEXT NOT NULL, sortOrder INTEGER NOT NULL, section TEXT,
    speakerRole TEXT NOT NULL, dietaryRestriction TEXT, feminineForm TEXT,
    responseCount INTEGER NOT NULL)`,
  'CREATE INDEX phrasesByOwner ON phrases (languageCode, ownerId, sortOrder)',
  `CREATE TABLE responses (
    id TEXT NOT NULL, languageCode TEXT NOT NULL, phraseId TEXT NOT NULL, target TEXT NOT NULL,
    pronunciation TEXT NOT NULL, audioText TEXT NOT NULL, meaning TEXT NOT NULL,
    sortOrder INTEGER NOT NULL, suitability TEXT, feminineForm TEXT)`,
  'CREATE INDEX responsesByPhrase ON responses (languageCode, phraseId, sortOrder)',
  `CREATE TABLE favourites (
    phraseId TEXT PRIMARY KEY, languageCode TEXT NOT NULL, createdAt TEXT NOT NULL)`,
  'CREATE INDEX favouritesByCreation ON favourites (createdAt)',
  `CREATE TABLE practiceEvents (
    id INTEGER PRIMARY KEY, phraseId TEXT NOT NULL, languageCode TEXT NOT NULL,
    rate TEXT NOT NULL, playedAt TEXT NOT NULL)`,
  'CREATE INDEX practiceEventsByTime ON practiceEvents (playedAt)',
];
