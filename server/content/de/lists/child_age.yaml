label: Age
picker: stepper
default: '3'
items:
  '1':
    target: ein Jahr alt
    english: one year old
  '2':
    target: zwei Jahre alt
    english: two years old
  '3':
    target: drei Jahre alt
    english: three years old
  '4':
    target: vier Jahre alt
    english: four years old
  '5':
    target: fünf Jahre alt
    english: five years old
  '6':
    target: sechs Jahre alt
    english: six years old
  '7':
    target: sieben Jahre alt
    english: seven years old
  '8':
    target: acht Jahre alt
    english: eight years old
  '9':
    target: neun Jahre alt
    english: nine years old
  '10':
    target: zehn Jahre alt
    english: ten years old
  '11':
    target: elf Jahre alt
    english: eleven years old
  '12':
    target: zwölf Jahre alt
    english: twelve years old
  '13':
    target: dreizehn Jahre alt
    english: thirteen years old
  '14':
    target: vierzehn Jahre alt
    english: fourteen years old
  '15':
    target: fünfzehn Jahre alt
    english: fifteen years old
  '16':
    target: sechzehn Jahre alt
    english: sixteen years old
  '17':
    target: siebzehn Jahre alt
    english: seventeen years old
