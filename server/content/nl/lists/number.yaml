label: Number
picker: stepper
default: '2'
items:
  '1':
    target: één
    english: one
  '2':
    target: twee
    english: two
  '3':
    target: drie
    english: three
  '4':
    target: vier
    english: four
  '5':
    target: vijf
    english: five
  '6':
    target: zes
    english: six
  '7':
    target: zeven
    english: seven
  '8':
    target: acht
    english: eight
  '9':
    target: negen
    english: nine
  '10':
    target: tien
    english: ten
  '11':
    target: elf
    english: eleven
  '12':
    target: twaalf
    english: twelve
  '13':
    target: dertien
    english: '13'
  '14':
    target: veertien
    english: '14'
  '15':
    target: vijftien
    english: '15'
  '16':
    target: zestien
    english: '16'
  '17':
    target: zeventien
    english: '17'
  '18':
    target: achttien
    english: '18'
  '19':
    target: negentien
    english: '19'
  '20':
    target: twintig
    english: '20'
