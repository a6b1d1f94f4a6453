/** A tile counts only while `placeIndexes` has its `contentHash`, so one row switches a country. */
export const ADD_PLACE_INDEX = [
  `CREATE TABLE placeIndexes (
    countryCode TEXT PRIMARY KEY, contentHash TEXT NOT NULL, sizeBytes INTEGER NOT NULL)`,
  `CREATE TABLE placeTiles (
    countryCode TEXT NOT NULL, contentHash TEXT NOT NULL, south INTEGER NOT NULL,
    north INTEGER NOT NULL, west INTEGER NOT NULL, east INTEGER NOT NULL, placeGroups TEXT NOT NULL)`,
  'CREATE INDEX placeTilesByBounds ON placeTiles (south, north, west, east)',
];
