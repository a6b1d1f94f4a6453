label: Number
picker: stepper
default: '4'
items:
  '1':
    target: um
    english: one
  '2':
    target: dois
    english: two
  '3':
    target: três
    english: three
  '4':
    target: quatro
    english: four
  '5':
    target: cinco
    english: five
  '6':
    target: seis
    english: six
  '7':
    target: sete
    english: seven
  '8':
    target: oito
    english: eight
  '9':
    target: nove
    english: nine
  '10':
    target: dez
    english: ten
  '11':
    target: onze
    english: eleven
  '12':
    target: doze
    english: twelve
  '13':
    target: treze
    english: thirteen
  '14':
    target: catorze
    english: fourteen
  '15':
    target: quinze
    english: fifteen
  '16':
    target: dezasseis
    english: sixteen
  '17':
    target: dezassete
    english: seventeen
  '18':
    target: dezoito
    english: eighteen
  '19':
    target: dezanove
    english: nineteen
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
