label: Number
picker: stepper
default: '4'
items:
  '1':
    target: eins
    english: one
  '2':
    target: zwei
    english: two
  '3':
    target: drei
    english: three
  '4':
    target: vier
    english: four
  '5':
    target: fünf
    english: five
  '6':
    target: sechs
    english: six
  '7':
    target: sieben
    english: seven
  '8':
    target: acht
    english: eight
  '9':
    target: neun
    english: nine
  '10':
    target: zehn
    english: ten
  '11':
    target: elf
    english: eleven
  '12':
    target: zwölf
    english: twelve
  '13':
    target: dreizehn
    english: thirteen
  '14':
    target: vierzehn
    english: fourteen
  '15':
    target: fünfzehn
    english: fifteen
  '16':
    target: sechzehn
    english: sixteen
  '17':
    target: siebzehn
    english: seventeen
  '18':
    target: achtzehn
    english: eighteen
  '19':
    target: neunzehn
    english: nineteen
  '20':
    target: zwanzig
    english: twenty
