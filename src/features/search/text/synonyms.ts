/**
 * Each group is indexed and searched as its first word. A word with a second meaning, such as
 * "check" for the bill, belongs in the `keywords` of the phrases that it means instead.
 */
const GROUPS = `
  toilet bathroom restroom washroom lavatory loo wc, lift elevator, pharmacy drugstore chemist
  pharmacist, metro subway underground, taxi cab, pushchair stroller buggy pram, nappy nappies
  diaper, bag baggage luggage suitcase, petrol gasoline, tyre tire, motorway highway freeway,
  holiday vacation, rubbish trash garbage, shop store, hire rent rental renting rented, bike bicycle, boat ferry
  ship, phone cellphone smartphone telephone iphone, photo picture photograph pic selfie,
  centre center downtown, town city, colour color, licence license, theatre theater, grey gray,
  cancel canceled cancelled cancellation, coeliac celiac, diarrhoea diarrhea, saint st ste,
  mount mt, book reserve reservation reserved, child children kid toddler, baby babies infant,
  people person guest,
  delay delayed, wifi wlan, dirty filthy, delicious tasty, hospital infirmary, repellent repellant, woman women female lady, man men male, mother mum mom, father dad,
  doctor physician gp, medicine medication meds drug, tablet pill, allergy allergic allergies,
  pregnant pregnancy, diabetes diabetic, asthma asthmatic, epilepsy epileptic, hurt pain ache
  painful sore hurting aching, stomach tummy belly, vomit puke vomiting puking, ill unwell sick,
  injured injury, bleed bleeding bled, bite bitten, sting stung, burn burnt, swollen swelling,
  dizzy dizziness, nausea nauseous, tooth teeth, foot feet, breathe breath, fall fell fallen,
  steal stole stolen theft robbed robbery pickpocketed, lose lost misplaced, break broke broken,
  forget forgot forgotten, pay paid payment, buy bought purchase, take took taken, give gave
  given, eat ate eaten, speak spoke talk, find found, keep kept, run ran, send sent, say said,
  write wrote written, understand understood, go went going gone, come came, make made,
  near nearest nearby closest, big large, bigger larger, cheap cheaper cheapest inexpensive,
  expensive pricey, price cost, slow slowly slower, start begin, finish end, close shut,
  fix repair mend, recommend suggest recommendation suggestion, arrive arrival, depart departure,
  noisy noise loud, hello hi hey, goodbye bye, ok okay alright, yes yeah, police cop policeman,
  vegetarian veggie, vegetable veggies, takeaway takeout, prawn shrimp, soya soy, chilli chili, adapter adaptor,
  disabled handicapped disability, gift present, parcel package, lens lenses,
  launderette laundromat, allowed permitted, entrance entry, wrong incorrect, mistake error,
  tram streetcar, starter appetizer appetiser, rocket arugula, chips fries,
  connection layover stopover, timetable schedule, pavement sidewalk,
  skimmed skim, cutlery silverware`;

/** Expressions of several words, and the British wording that the packs use. */
export const EXPRESSIONS: Record<string, string> = {
  atm: 'cash machine',
  atms: 'cash machine',
  'cell phone': 'phone',
  'mobile phone': 'phone',
  'french fries': 'chips',
  'front desk': 'reception',
  'ground beef': 'mince',
  'just me': '1 person',
  'one way': 'single',
  scallion: 'spring onion',
  scallions: 'spring onion',
  'whole wheat': 'wholemeal',
  pls: 'please',
  plz: 'please',
};

export const SYNONYMS = new Map(
  GROUPS.split(',').flatMap(group => {
    const words = group.trim().split(/\s+/);
    return words.map(word => [word, words[0] ?? word] as const);
  }),
);
