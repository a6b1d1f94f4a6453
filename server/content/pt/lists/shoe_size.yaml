label: Size
picker: stepper
default: '40'
items:
  '20':
    target: vinte
    english: twenty
  '21':
    target: vinte e um
    english: twenty-one
  '22':
    target: vinte e dois
    english: twenty-two
  '23':
    target: vinte e três
    english: twenty-three
  '24':
    target: vinte e quatro
    english: twenty-four
  '25':
    target: vinte e cinco
    english: twenty-five
  '26':
    target: vinte e seis
    english: twenty-six
  '27':
    target: vinte e sete
    english: twenty-seven
  '28':
    target: vinte e oito
    english: twenty-eight
  '29':
    target: vinte e nove
    english: twenty-nine
  '30':
    target: trinta
    english: thirty
  '31':
    target: trinta e um
    english: thirty-one
  '32':
    target: trinta e dois
    english: thirty-two
  '33':
    target: trinta e três
    english: thirty-three
  '34':
    target: trinta e quatro
    english: thirty-four
  '35':
    target: trinta e cinco
    english: thirty-five
  '36':
    target: trinta e seis
    english: thirty-six
  '37':
    target: trinta e sete
    english: thirty-seven
  '38':
    target: trinta e oito
    english: thirty-eight
  '39':
    target: trinta e nove
    english: thirty-nine
  '40':
    target: quarenta
    english: forty
  '41':
    target: quarenta e um
    english: forty-one
  '42':
    target: quarenta e dois
    english: forty-two
  '43':
    target: quarenta e três
    english: forty-three
  '44':
    target: quarenta e quatro
    english: forty-four
  '45':
    target: quarenta e cinco
    english: forty-five
  '46':
    target: quarenta e seis
    english: forty-six
  '47':
    target: quarenta e sete
    english: forty-seven
  '48':
    target: quarenta e oito
    english: forty-eight
