label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: vier Wochen
    english: four weeks
  '5':
    target: fünf Wochen
    english: five weeks
  '6':
    target: sechs Wochen
    english: six weeks
  '7':
    target: sieben Wochen
    english: seven weeks
  '8':
    target: acht Wochen
    english: eight weeks
  '9':
    target: neun Wochen
    english: nine weeks
  '10':
    target: zehn Wochen
    english: ten weeks
  '11':
    target: elf Wochen
    english: eleven weeks
  '12':
    target: zwölf Wochen
    english: twelve weeks
  '13':
    target: dreizehn Wochen
    english: thirteen weeks
  '14':
    target: vierzehn Wochen
    english: fourteen weeks
  '15':
    target: fünfzehn Wochen
    english: fifteen weeks
  '16':
    target: sechzehn Wochen
    english: sixteen weeks
  '17':
    target: siebzehn Wochen
    english: seventeen weeks
  '18':
    target: achtzehn Wochen
    english: eighteen weeks
  '19':
    target: neunzehn Wochen
    english: nineteen weeks
  '20':
    target: zwanzig Wochen
    english: twenty weeks
  '21':
    target: einundzwanzig Wochen
    english: twenty-one weeks
  '22':
    target: zweiundzwanzig Wochen
    english: twenty-two weeks
  '23':
    target: dreiundzwanzig Wochen
    english: twenty-three weeks
  '24':
    target: vierundzwanzig Wochen
    english: twenty-four weeks
  '25':
    target: fünfundzwanzig Wochen
    english: twenty-five weeks
  '26':
    target: sechsundzwanzig Wochen
    english: twenty-six weeks
  '27':
    target: siebenundzwanzig Wochen
    english: twenty-seven weeks
  '28':
    target: achtundzwanzig Wochen
    english: twenty-eight weeks
  '29':
    target: neunundzwanzig Wochen
    english: twenty-nine weeks
  '30':
    target: dreißig Wochen
    english: thirty weeks
  '31':
    target: einunddreißig Wochen
    english: thirty-one weeks
  '32':
    target: zweiunddreißig Wochen
    english: thirty-two weeks
  '33':
    target: dreiunddreißig Wochen
    english: thirty-three weeks
  '34':
    target: vierunddreißig Wochen
    english: thirty-four weeks
  '35':
    target: fünfunddreißig Wochen
    english: thirty-five weeks
  '36':
    target: sechsunddreißig Wochen
    english: thirty-six weeks
  '37':
    target: siebenunddreißig Wochen
    english: thirty-seven weeks
  '38':
    target: achtunddreißig Wochen
    english: thirty-eight weeks
  '39':
    target: neununddreißig Wochen
    english: thirty-nine weeks
  '40':
    target: vierzig Wochen
    english: forty weeks
  '41':
    target: einundvierzig Wochen
    english: forty-one weeks
  '42':
    target: zweiundvierzig Wochen
    english: forty-two weeks
