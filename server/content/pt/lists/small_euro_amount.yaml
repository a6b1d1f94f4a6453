label: Euros
picker: stepper
default: '20'
items:
  '5':
    target: cinco euros
    english: five euros
  '10':
    target: dez euros
    english: ten euros
  '15':
    target: quinze euros
    english: fifteen euros
  '20':
    target: vinte euros
    english: twenty euros
  '25':
    target: vinte e cinco euros
    english: twenty-five euros
  '30':
    target: trinta euros
    english: thirty euros
  '35':
    target: trinta e cinco euros
    english: thirty-five euros
  '40':
    target: quarenta euros
    english: forty euros
  '45':
    target: quarenta e cinco euros
    english: forty-five euros
  '50':
    target: cinquenta euros
    english: fifty euros
  '60':
    target: sessenta euros
    english: sixty euros
  '70':
    target: setenta euros
    english: seventy euros
  '80':
    target: oitenta euros
    english: eighty euros
  '90':
    target: noventa euros
    english: ninety euros
  '100':
    target: cem euros
    english: one hundred euros
