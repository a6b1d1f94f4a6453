label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: fünf Minuten
    english: five minutes
  '10':
    target: zehn Minuten
    english: ten minutes
  '15':
    target: fünfzehn Minuten
    english: fifteen minutes
  '20':
    target: zwanzig Minuten
    english: twenty minutes
  '25':
    target: fünfundzwanzig Minuten
    english: twenty-five minutes
  '30':
    target: dreißig Minuten
    english: thirty minutes
  '40':
    target: vierzig Minuten
    english: forty minutes
  '45':
    target: fünfundvierzig Minuten
    english: forty-five minutes
  '60':
    target: sechzig Minuten
    english: sixty minutes
