label: Age
picker: stepper
default: '30'
items:
  '18':
    target: achtzehn
    english: eighteen
  '20':
    target: zwanzig
    english: twenty
  '25':
    target: fünfundzwanzig
    english: twenty-five
  '30':
    target: dreißig
    english: thirty
  '35':
    target: fünfunddreißig
    english: thirty-five
  '40':
    target: vierzig
    english: forty
  '45':
    target: fünfundvierzig
    english: forty-five
  '50':
    target: fünfzig
    english: fifty
  '55':
    target: fünfundfünfzig
    english: fifty-five
  '60':
    target: sechzig
    english: sixty
  '65':
    target: fünfundsechzig
    english: sixty-five
  '70':
    target: siebzig
    english: seventy
  '75':
    target: fünfundsiebzig
    english: seventy-five
  '80':
    target: achtzig
    english: eighty
