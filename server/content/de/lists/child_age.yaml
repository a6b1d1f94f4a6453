label: Age
picker: stepper
default: '3'
items:
  '1':
    target: einem Jahr
    english: one
  '2':
    target: zwei Jahren
    english: two
  '3':
    target: drei Jahren
    english: three
  '4':
    target: vier Jahren
    english: four
  '5':
    target: fünf Jahren
    english: five
  '6':
    target: sechs Jahren
    english: six
  '7':
    target: sieben Jahren
    english: seven
  '8':
    target: acht Jahren
    english: eight
  '9':
    target: neun Jahren
    english: nine
  '10':
    target: zehn Jahren
    english: ten
  '11':
    target: elf Jahren
    english: eleven
  '12':
    target: zwölf Jahren
    english: twelve
  '13':
    target: dreizehn Jahren
    english: thirteen
  '14':
    target: vierzehn Jahren
    english: fourteen
  '15':
    target: fünfzehn Jahren
    english: fifteen
  '16':
    target: sechzehn Jahren
    english: sixteen
  '17':
    target: siebzehn Jahren
    english: seventeen
