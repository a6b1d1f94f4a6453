label: Weight
picker: stepper
default: '8'
items:
  '3':
    target: drie kilo
    english: three kilos
  '4':
    target: vier kilo
    english: four kilos
  '5':
    target: vijf kilo
    english: five kilos
  '6':
    target: zes kilo
    english: six kilos
  '7':
    target: zeven kilo
    english: seven kilos
  '8':
    target: acht kilo
    english: eight kilos
  '9':
    target: negen kilo
    english: nine kilos
  '10':
    target: tien kilo
    english: ten kilos
  '11':
    target: elf kilo
    english: eleven kilos
  '12':
    target: twaalf kilo
    english: twelve kilos
