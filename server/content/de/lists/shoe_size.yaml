label: Size
picker: stepper
default: '40'
items:
  '20':
    target: zwanzig
    english: twenty
  '21':
    target: einundzwanzig
    english: twenty-one
  '22':
    target: zweiundzwanzig
    english: twenty-two
  '23':
    target: dreiundzwanzig
    english: twenty-three
  '24':
    target: vierundzwanzig
    english: twenty-four
  '25':
    target: fünfundzwanzig
    english: twenty-five
  '26':
    target: sechsundzwanzig
    english: twenty-six
  '27':
    target: siebenundzwanzig
    english: twenty-seven
  '28':
    target: achtundzwanzig
    english: twenty-eight
  '29':
    target: neunundzwanzig
    english: twenty-nine
  '30':
    target: dreißig
    english: thirty
  '31':
    target: einunddreißig
    english: thirty-one
  '32':
    target: zweiunddreißig
    english: thirty-two
  '33':
    target: dreiunddreißig
    english: thirty-three
  '34':
    target: vierunddreißig
    english: thirty-four
  '35':
    target: fünfunddreißig
    english: thirty-five
  '36':
    target: sechsunddreißig
    english: thirty-six
  '37':
    target: siebenunddreißig
    english: thirty-seven
  '38':
    target: achtunddreißig
    english: thirty-eight
  '39':
    target: neununddreißig
    english: thirty-nine
  '40':
    target: vierzig
    english: forty
  '41':
    target: einundvierzig
    english: forty-one
  '42':
    target: zweiundvierzig
    english: forty-two
  '43':
    target: dreiundvierzig
    english: forty-three
  '44':
    target: vierundvierzig
    english: forty-four
  '45':
    target: fünfundvierzig
    english: forty-five
  '46':
    target: sechsundvierzig
    english: forty-six
  '47':
    target: siebenundvierzig
    english: forty-seven
  '48':
    target: achtundvierzig
    english: forty-eight
  '49':
    target: neunundvierzig
    english: forty-nine
