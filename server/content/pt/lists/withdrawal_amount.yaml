label: Euros
picker: stepper
default: '100'
items:
  '10':
    target: dez euros
    english: ten euros
  '20':
    target: vinte euros
    english: twenty euros
  '30':
    target: trinta euros
    english: thirty euros
  '40':
    target: quarenta euros
    english: forty euros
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
  '150':
    target: cento e cinquenta euros
    english: one hundred and fifty euros
  '200':
    target: duzentos euros
    english: two hundred euros
  '250':
    target: duzentos e cinquenta euros
    english: two hundred and fifty euros
  '300':
    target: trezentos euros
    english: three hundred euros
  '400':
    target: quatrocentos euros
    english: four hundred euros
