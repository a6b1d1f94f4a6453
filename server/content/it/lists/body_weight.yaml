label: Weight
picker: stepper
default: '70'
items:
  '40':
    target: quaranta chili
    english: forty kilos
  '45':
    target: quarantacinque chili
    english: forty-five kilos
  '50':
    target: cinquanta chili
    english: fifty kilos
  '55':
    target: cinquantacinque chili
    english: fifty-five kilos
  '60':
    target: sessanta chili
    english: sixty kilos
  '65':
    target: sessantacinque chili
    english: sixty-five kilos
  '70':
    target: settanta chili
    english: seventy kilos
  '75':
    target: settantacinque chili
    english: seventy-five kilos
  '80':
    target: ottanta chili
    english: eighty kilos
  '85':
    target: ottantacinque chili
    english: eighty-five kilos
  '90':
    target: novanta chili
    english: ninety kilos
  '95':
    target: novantacinque chili
    english: ninety-five kilos
  '100':
    target: cento chili
    english: one hundred kilos
  '110':
    target: centodieci chili
    english: one hundred and ten kilos
  '120':
    target: centoventi chili
    english: one hundred and twenty kilos
