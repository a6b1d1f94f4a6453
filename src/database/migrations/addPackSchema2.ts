// A pack of schema 1 stays in use until its update, so it gets the fields that release 1.0 derived.
const SCHEMA_1_SCENARIO_DETAILS = {
  cafe: { iconName: 'coffee', tone: 'warning', servesFood: true },
  restaurant: { iconName: 'utensils', tone: 'danger', servesFood: true },
  bakery: { iconName: 'croissant', tone: 'warning', servesFood: true },
  bar: { iconName: 'martini', tone: 'danger', servesFood: true },
  hotel: { iconName: 'bed-double', tone: 'violet', servesFood: true, cardKinds: ['access'] },
  train_station: { iconName: 'train-front', tone: 'primary', cardKinds: ['access'] },
  metro_bus: { iconName: 'bus', tone: 'primary', cardKinds: ['access'] },
  airport: { iconName: 'plane', tone: 'primary', servesFood: true, cardKinds: ['access'] },
  museum: { iconName: 'landmark', tone: 'violet', cardKinds: ['access'] },
  pharmacy: { iconName: 'pill', tone: 'success', cardKinds: ['health'] },
  supermarket: { iconName: 'shopping-basket', tone: 'success', servesFood: true },
  taxi: { iconName: 'car-taxi-front', tone: 'primary', cardKinds: ['address'] },
  market: { iconName: 'carrot', tone: 'success', servesFood: true },
  ramen_counter: { iconName: 'soup', tone: 'warning', servesFood: true },
  sushi_bar: { iconName: 'fish', tone: 'danger', servesFood: true },
  izakaya: { iconName: 'flame', tone: 'warning', servesFood: true },
  convenience_store: { iconName: 'store', tone: 'success', servesFood: true },
  onsen: { iconName: 'bath', tone: 'primary' },
  shrine_temple: { iconName: 'bell-ring', tone: 'violet' },
  gelateria: { iconName: 'ice-cream-cone', tone: 'violet', servesFood: true },
  pasticceria: { iconName: 'cake-slice', tone: 'warning', servesFood: true },
  pizzeria: { iconName: 'pizza', tone: 'danger', servesFood: true },
  tapas_bar: { iconName: 'ham', tone: 'danger', servesFood: true },
  beer_garden: { iconName: 'trees', tone: 'success', servesFood: true },
  thermal_spa: { iconName: 'waves-ladder', tone: 'primary' },
  pastelaria: { iconName: 'cookie', tone: 'warning', servesFood: true },
  fado_house: { iconName: 'guitar', tone: 'violet', servesFood: true },
  bike_rental: { iconName: 'bike', tone: 'success' },
  brown_cafe: { iconName: 'beer', tone: 'warning', servesFood: true },
  hamam: { iconName: 'droplets', tone: 'primary' },
  bazaar: { iconName: 'shopping-bag', tone: 'warning', servesFood: true },
  meyhane: { iconName: 'glass-water', tone: 'danger', servesFood: true },
  taverna: { iconName: 'salad', tone: 'danger', servesFood: true },
  ferry: { iconName: 'ship', tone: 'primary', servesFood: true, cardKinds: ['access'] },
  archaeological_site: { iconName: 'amphora', tone: 'violet' },
  beer_hall: { iconName: 'beer', tone: 'warning', servesFood: true },
  spa: { iconName: 'droplets', tone: 'primary' },
  fromagerie: { iconName: 'milk', tone: 'warning', servesFood: true },
  winery: { iconName: 'grape', tone: 'violet', servesFood: true },
  beach: { iconName: 'umbrella', tone: 'warning', servesFood: true },
  ski_resort: { iconName: 'mountain-snow', tone: 'primary', servesFood: true },
  basics: { iconName: 'message-circle', tone: 'primary' },
  numbers_time: { iconName: 'clock', tone: 'violet' },
  emergency: { iconName: 'siren', tone: 'danger', cardKinds: ['health'] },
  allergies_diet: { iconName: 'wheat-off', tone: 'success', servesFood: true },
};

const SCHEMA_1_WIDGET_SCENARIOS = `'cafe', 'restaurant', 'bakery', 'bar', 'hotel', 'train_station',
  'metro_bus', 'museum', 'supermarket', 'taxi', 'basics', 'numbers_time'`;
const SCHEMA_1_PRIVATE_SECTIONS = 'problem security allerg diet treatment';
const SCHEMA_1_PRIVATE_WORDS = `allerg ambulance aspirin assistance bleed dizzy doctor drunk emergenc
  faint hospital hurt ill injur medic naked pacemaker pain police pregnan prescription sick stolen
  toilet unwell wheelchair`;

function excludeWords(column: string, words: string): string {
  return words
    .split(/\s+/)
    .map(word => `' ' || ${column} NOT LIKE '% ${word}%'`)
    .join(' AND ');
}

/** `details` is a JSON object with the optional fields that no query filters by. */
export const ADD_PACK_SCHEMA_2 = [
  "ALTER TABLE packs ADD COLUMN contentHash TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE packs ADD COLUMN showLabels TEXT',
  'ALTER TABLE packs ADD COLUMN cardParts TEXT',
  'ALTER TABLE scenarios ADD COLUMN details TEXT',
  'ALTER TABLE venues ADD COLUMN details TEXT',
  'ALTER TABLE phrases ADD COLUMN isKeyPhrase INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE phrases ADD COLUMN isWidgetEligible INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE phrases ADD COLUMN details TEXT',
  'ALTER TABLE responses ADD COLUMN details TEXT',
  'CREATE TABLE slotLists (languageCode TEXT NOT NULL, details TEXT NOT NULL)',
  'CREATE INDEX slotListsByLanguage ON slotLists (languageCode)',
  'CREATE TABLE words (languageCode TEXT NOT NULL, topic TEXT NOT NULL, details TEXT NOT NULL)',
  'CREATE INDEX wordsByTopic ON words (languageCode, topic)',

  'ALTER TABLE favourites RENAME TO oldFavourites',
  `CREATE TABLE favourites (
    phraseId TEXT NOT NULL, slotValues TEXT NOT NULL DEFAULT '{}', languageCode TEXT NOT NULL,
    english TEXT, createdAt TEXT NOT NULL, PRIMARY KEY (phraseId, slotValues))`,
  `INSERT INTO favourites (phraseId, languageCode, english, createdAt)
   SELECT phraseId, languageCode, (SELECT english FROM phrases WHERE id = phraseId), createdAt
   FROM oldFavourites`,
  'DROP TABLE oldFavourites',
  'CREATE INDEX favouritesByCreation ON favourites (createdAt)',

  ...Object.entries(SCHEMA_1_SCENARIO_DETAILS).map(
    ([key, details]) =>
      `UPDATE scenarios SET details = '${JSON.stringify(details)}' WHERE key = '${key}'`,
  ),
  `UPDATE venues SET details = '{"isLargeSite":true}' WHERE matchRadiusM >= 300`,
  `UPDATE phrases SET isWidgetEligible = 1
   WHERE speakerRole = 'traveller' AND dietaryRestriction IS NULL
     AND ownerId IN (SELECT id FROM scenarios WHERE key IN (${SCHEMA_1_WIDGET_SCENARIOS}))
     AND ${excludeWords("COALESCE(section, '')", SCHEMA_1_PRIVATE_SECTIONS)}
     AND ${excludeWords('english', SCHEMA_1_PRIVATE_WORDS)}`,
];
