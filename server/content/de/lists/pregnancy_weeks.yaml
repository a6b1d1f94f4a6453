label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: in der vierten Woche
    english: in week four
  '5':
    target: in der fünften Woche
    english: in week five
  '6':
    target: in der sechsten Woche
    english: in week six
  '7':
    target: in der siebten Woche
    english: in week seven
  '8':
    target: in der achten Woche
    english: in week eight
  '9':
    target: in der neunten Woche
    english: in week nine
  '10':
    target: in der zehnten Woche
    english: in week ten
  '11':
    target: in der elften Woche
    english: in week eleven
  '12':
    target: in der zwölften Woche
    english: in week twelve
  '13':
    target: in der dreizehnten Woche
    english: in week thirteen
  '14':
    target: in der vierzehnten Woche
    english: in week fourteen
  '15':
    target: in der fünfzehnten Woche
    english: in week fifteen
  '16':
    target: in der sechzehnten Woche
    english: in week sixteen
  '17':
    target: in der siebzehnten Woche
    english: in week seventeen
  '18':
    target: in der achtzehnten Woche
    english: in week eighteen
  '19':
    target: in der neunzehnten Woche
    english: in week nineteen
  '20':
    target: in der zwanzigsten Woche
    english: in week twenty
  '21':
    target: in der einundzwanzigsten Woche
    english: in week twenty-one
  '22':
    target: in der zweiundzwanzigsten Woche
    english: in week twenty-two
  '23':
    target: in der dreiundzwanzigsten Woche
    english: in week twenty-three
  '24':
    target: in der vierundzwanzigsten Woche
    english: in week twenty-four
  '25':
    target: in der fünfundzwanzigsten Woche
    english: in week twenty-five
  '26':
    target: in der sechsundzwanzigsten Woche
    english: in week twenty-six
  '27':
    target: in der siebenundzwanzigsten Woche
    english: in week twenty-seven
  '28':
    target: in der achtundzwanzigsten Woche
    english: in week twenty-eight
  '29':
    target: in der neunundzwanzigsten Woche
    english: in week twenty-nine
  '30':
    target: in der dreißigsten Woche
    english: in week thirty
  '31':
    target: in der einunddreißigsten Woche
    english: in week thirty-one
  '32':
    target: in der zweiunddreißigsten Woche
    english: in week thirty-two
  '33':
    target: in der dreiunddreißigsten Woche
    english: in week thirty-three
  '34':
    target: in der vierunddreißigsten Woche
    english: in week thirty-four
  '35':
    target: in der fünfunddreißigsten Woche
    english: in week thirty-five
  '36':
    target: in der sechsunddreißigsten Woche
    english: in week thirty-six
  '37':
    target: in der siebenunddreißigsten Woche
    english: in week thirty-seven
  '38':
    target: in der achtunddreißigsten Woche
    english: in week thirty-eight
  '39':
    target: in der neununddreißigsten Woche
    english: in week thirty-nine
  '40':
    target: in der vierzigsten Woche
    english: in week forty
  '41':
    target: in der einundvierzigsten Woche
    english: in week forty-one
  '42':
    target: in der zweiundvierzigsten Woche
    english: in week forty-two
