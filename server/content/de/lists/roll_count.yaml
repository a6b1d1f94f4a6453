label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: ein normales Brötchen
    english: one plain roll
  '2':
    target: zwei normale Brötchen
    english: two plain rolls
  '3':
    target: drei normale Brötchen
    english: three plain rolls
  '4':
    target: vier normale Brötchen
    english: four plain rolls
  '5':
    target: fünf normale Brötchen
    english: five plain rolls
  '6':
    target: sechs normale Brötchen
    english: six plain rolls
  '7':
    target: sieben normale Brötchen
    english: seven plain rolls
  '8':
    target: acht normale Brötchen
    english: eight plain rolls
  '9':
    target: neun normale Brötchen
    english: nine plain rolls
  '10':
    target: zehn normale Brötchen
    english: ten plain rolls
  '11':
    target: elf normale Brötchen
    english: eleven plain rolls
  '12':
    target: zwölf normale Brötchen
    english: twelve plain rolls
