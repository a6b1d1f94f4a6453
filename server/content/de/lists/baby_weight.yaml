label: Weight
picker: stepper
default: '8'
items:
  '3':
    target: drei Kilo
    english: three kilos
  '4':
    target: vier Kilo
    english: four kilos
  '5':
    target: fünf Kilo
    english: five kilos
  '6':
    target: sechs Kilo
    english: six kilos
  '7':
    target: sieben Kilo
    english: seven kilos
  '8':
    target: acht Kilo
    english: eight kilos
  '9':
    target: neun Kilo
    english: nine kilos
  '10':
    target: zehn Kilo
    english: ten kilos
  '11':
    target: elf Kilo
    english: eleven kilos
  '12':
    target: zwölf Kilo
    english: twelve kilos
  '13':
    target: dreizehn Kilo
    english: thirteen kilos
