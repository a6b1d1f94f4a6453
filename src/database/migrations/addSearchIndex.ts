export const ADD_SEARCH_INDEX = [
  `CREATE TABLE searchIndexParts (
    languageCode TEXT NOT NULL, format INTEGER NOT NULL, partIndex INTEGER NOT NULL,
    content TEXT NOT NULL, PRIMARY KEY (languageCode, partIndex))`,
];
