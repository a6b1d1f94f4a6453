export const ADD_REVIEWS = [
  `CREATE TABLE reviews (
    phraseId TEXT PRIMARY KEY, languageCode TEXT NOT NULL, stability REAL NOT NULL,
    difficulty REAL NOT NULL, reviewCount INTEGER NOT NULL, isKnown INTEGER NOT NULL,
    reviewedDay INTEGER NOT NULL, dueDay INTEGER NOT NULL)`,
];
