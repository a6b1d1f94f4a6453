label: Amount
picker: stepper
default: '20'
items:
  '2':
    target: zwei Euro
    english: two euros
  '3':
    target: drei Euro
    english: three euros
  '4':
    target: vier Euro
    english: four euros
  '5':
    target: fünf Euro
    english: five euros
  '6':
    target: sechs Euro
    english: six euros
  '7':
    target: sieben Euro
    english: seven euros
  '8':
    target: acht Euro
    english: eight euros
  '9':
    target: neun Euro
    english: nine euros
  '10':
    target: zehn Euro
    english: ten euros
  '12':
    target: zwölf Euro
    english: twelve euros
  '15':
    target: fünfzehn Euro
    english: fifteen euros
  '20':
    target: zwanzig Euro
    english: twenty euros
  '25':
    target: fünfundzwanzig Euro
    english: twenty-five euros
  '30':
    target: dreißig Euro
    english: thirty euros
  '40':
    target: vierzig Euro
    english: forty euros
  '50':
    target: fünfzig Euro
    english: fifty euros
  '60':
    target: sechzig Euro
    english: sixty euros
  '70':
    target: siebzig Euro
    english: seventy euros
  '80':
    target: achtzig Euro
    english: eighty euros
  '90':
    target: neunzig Euro
    english: ninety euros
  '100':
    target: hundert Euro
    english: a hundred euros
  '200':
    target: zweihundert Euro
    english: two hundred euros
  '300':
    target: dreihundert Euro
    english: three hundred euros
  '400':
    target: vierhundert Euro
    english: four hundred euros
  '500':
    target: fünfhundert Euro
    english: five hundred euros
  '800':
    target: achthundert Euro
    english: eight hundred euros
  '1000':
    target: tausend Euro
    english: a thousand euros
  '2000':
    target: zweitausend Euro
    english: two thousand euros
  '5000':
    target: fünftausend Euro
    english: five thousand euros
