label: Amount
picker: stepper
default: '20'
items:
  '2':
    target: zwei Franken
    english: two francs
  '3':
    target: drei Franken
    english: three francs
  '4':
    target: vier Franken
    english: four francs
  '5':
    target: fünf Franken
    english: five francs
  '6':
    target: sechs Franken
    english: six francs
  '7':
    target: sieben Franken
    english: seven francs
  '8':
    target: acht Franken
    english: eight francs
  '9':
    target: neun Franken
    english: nine francs
  '10':
    target: zehn Franken
    english: ten francs
  '12':
    target: zwölf Franken
    english: twelve francs
  '15':
    target: fünfzehn Franken
    english: fifteen francs
  '20':
    target: zwanzig Franken
    english: twenty francs
  '25':
    target: fünfundzwanzig Franken
    english: twenty-five francs
  '30':
    target: dreißig Franken
    english: thirty francs
  '40':
    target: vierzig Franken
    english: forty francs
  '50':
    target: fünfzig Franken
    english: fifty francs
  '60':
    target: sechzig Franken
    english: sixty francs
  '70':
    target: siebzig Franken
    english: seventy francs
  '80':
    target: achtzig Franken
    english: eighty francs
  '90':
    target: neunzig Franken
    english: ninety francs
  '100':
    target: hundert Franken
    english: a hundred francs
  '200':
    target: zweihundert Franken
    english: two hundred francs
  '300':
    target: dreihundert Franken
    english: three hundred francs
  '400':
    target: vierhundert Franken
    english: four hundred francs
  '500':
    target: fünfhundert Franken
    english: five hundred francs
  '800':
    target: achthundert Franken
    english: eight hundred francs
  '1000':
    target: tausend Franken
    english: a thousand francs
  '2000':
    target: zweitausend Franken
    english: two thousand francs
  '5000':
    target: fünftausend Franken
    english: five thousand francs
